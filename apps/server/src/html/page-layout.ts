import { LOCALES, type Language } from '@fuel-fleet/domain/language';
import { FORM_STYLE_SHEET } from './form-styles.ts';
import { buildHtml, type Html } from './html.ts';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** The values of the app's `ui/tokens.ts`. Content can use the classes `button`, `code`, `link` and `note`. */
const STYLE_SHEET = buildHtml`<style>
  :root {
    color-scheme: light dark;
    --background: #F3F5F7; --surface: #FFFFFF; --border: #DFE5EA; --hero: #0A2A33;
    --text: #0E1B24; --text-secondary: #51616E; --primary: #0B5563; --primary-soft: #DFF0F2;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0A1217; --surface: #141F26; --border: #26363F; --hero: #0F3540;
      --text: #EDF3F6; --text-secondary: #9DB0BC; --primary: #62CDDB; --primary-soft: #12343C;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100vh; padding: 0 16px 32px; color: var(--text); overflow-wrap: anywhere;
    background: linear-gradient(var(--hero) 220px, var(--background) 220px);
    font: 16px/1.4 Inter, system-ui, sans-serif;
  }
  header, main { max-width: 480px; margin: 0 auto; }
  header { display: flex; align-items: center; gap: 12px; padding: 48px 8px 28px; color: #FFFFFF; font-size: 22px; font-weight: 700; }
  main { display: grid; gap: 16px; padding: 24px; border-radius: 20px; background: var(--surface); }
  h1 { font-size: 30px; line-height: 1.2; letter-spacing: -0.7px; }
  p { color: var(--text-secondary); }
  a { color: var(--primary); }
  :focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
  .button {
    display: grid; place-items: center; min-height: 56px; padding: 12px 16px; border: 0; border-radius: 16px;
    background: #FFB020; color: #231500; font: inherit; font-size: 17px; font-weight: 600; text-decoration: none;
    text-align: center;
  }
  .link { display: grid; place-items: center; min-height: 48px; font-weight: 600; text-align: center; text-decoration: none; }
  .button:active, .link:active { opacity: 0.65; }
  .code {
    padding: 16px 8px; border-radius: 14px; background: var(--primary-soft); color: var(--primary);
    font-size: 28px; font-weight: 700; letter-spacing: 3px; text-align: center; user-select: all;
  }
  .note { padding-top: 16px; border-top: 1px solid var(--border); font-size: 14px; }
  @media (max-width: 360px) {
    body { padding-inline: 12px; }
    header { padding-block: 24px 20px; }
    main { padding-inline: 16px; }
    h1 { font-size: 26px; }
  }
</style>`;

const LOGO = buildHtml`<svg width="44" height="44" viewBox="0 0 64 64" aria-hidden="true">
  <rect width="64" height="64" rx="16" fill="#FFB020"/>
  <path d="M32 10C25 19 16 28 16 38a16 16 0 0 0 32 0c0-10-9-19-16-28Z" fill="#0A2A33"/>
  <path d="M32 25v5m0 5v6m0 5v9" stroke="#FFB020" stroke-width="3.5"/>
</svg>`;

/** A complete web page in the app's look. It loads no script, font or image. */
export function renderPageHtml(
  language: Language,
  title: string,
  content: Html,
  pageStyleSheet: Html = buildHtml``,
): string {
  return buildHtml`<!doctype html>
<html lang="${LOCALES[language]}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${title} · Fuel Fleet</title>
    ${STYLE_SHEET}${FORM_STYLE_SHEET}${pageStyleSheet}
  </head>
  <body>
    <header>${LOGO}Fuel Fleet</header>
    <main>
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`.markup;
}
