import { DEFAULT_LANGUAGE, languageSchema, type Language } from '@fuel-fleet/domain/language';
import type { FastifyRequest } from 'fastify';
import type { App } from './app-type.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The language of any text in the response. */
    language: Language;
  }
}

/** Returns the supported language with the highest weight in `Accept-Language`, or undefined if it names none. */
export function findAcceptedLanguage({ headers }: Pick<FastifyRequest, 'headers'>): Language | undefined {
  const preferences = (headers['accept-language'] ?? '').split(',').map((range) => {
    const [tag = '', weight = '1'] = range.trim().toLowerCase().split(/; ?q=/);
    const [primarySubtag] = tag.trim().split('-');
    return { language: languageSchema.options.find((option) => option === primarySubtag), weight: Number(weight) };
  });
  return preferences
    .filter(({ language, weight }) => language !== undefined && weight > 0)
    .toSorted((first, second) => second.weight - first.weight)[0]?.language;
}

export function registerRequestLanguage(app: App): void {
  app.decorateRequest('language', {
    getter() {
      return findAcceptedLanguage(this) ?? DEFAULT_LANGUAGE;
    },
  });
}
