import { LOCALES, type Language } from '@fuel-fleet/domain/language';
import { buildHtml, type Html } from './html.ts';

const BUTTON_STYLE =
  'display:block;margin:0 0 16px;padding:16px;border-radius:16px;background:#FFB020;color:#231500;font-weight:600;text-align:center;text-decoration:none';

/** Overrides the inline colours in a client that keeps style sheets. Content can use the classes `code` and `note`. */
const DARK_STYLE_SHEET = buildHtml`<style>
  @media (prefers-color-scheme: dark) {
    body { background: #0A1217 !important; }
    .content { background: #141F26 !important; }
    .content * { color: #EDF3F6 !important; border-color: #26363F !important; }
    .content .code { background: #12343C !important; color: #62CDDB !important; }
    .content .note { color: #9DB0BC !important; }
    .content .button { color: #231500 !important; }
  }
</style>`;

export function buildEmailButton(label: string, url: string): Html {
  return buildHtml`<a class="button" href="${url}" style="${BUTTON_STYLE}">${label}</a>`;
}

/** Styles are inline, because many mail clients drop style sheets. */
export function renderEmailHtml(language: Language, title: string, content: Html): string {
  return buildHtml`<!doctype html>
<html lang="${LOCALES[language]}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    ${DARK_STYLE_SHEET}
  </head>
  <body style="margin:0;padding:16px;background:#F3F5F7;color:#0E1B24;font:16px/1.45 Inter,Helvetica,Arial,sans-serif">
    <div style="max-width:560px;margin:0 auto;border-radius:16px;overflow:hidden;overflow-wrap:break-word">
      <div style="padding:18px 24px;background:#0A2A33;color:#FFB020;font-size:18px;font-weight:700">Fuel Fleet</div>
      <div class="content" style="padding:24px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:1.25">${title}</h1>
        ${content}
      </div>
    </div>
  </body>
</html>`.markup;
}
