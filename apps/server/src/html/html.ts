import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only `buildHtml` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number;

function toMarkup(value: HtmlValue): string {
  if (typeof value !== 'object') {
    return escapeHtml(String(value));
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildHtml(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
