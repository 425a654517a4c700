import type { Language } from '@fuel-fleet/domain/language';
import { i18n } from '../../apps/mobile/src/i18n/i18n.ts';

/** The app's own text in the language of the run. Scenarios find controls by it. */
export const { t } = i18n;

export function getLanguage(): Language {
  return i18n.resolvedLanguage as Language;
}
