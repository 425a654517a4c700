import { LOCALES, type Language } from '@fuel-fleet/domain/language';
import { buildHtml, type Html } from './html.ts';

/** Styles are inline, because many mail clients drop style sheets. */
export function renderEmailHtml(language: Language, title: string, content: Html): string {
  return buildHtml`<!doctype html>
<html lang="${LOCALES[language]}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"></head>
  <body style="margin:0;padding:16px;background:#F3F5F7;color:#0E1B24;font:16px/1.45 Inter,Helvetica,Arial,sans-serif">
    <div style="max-width:560px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFFFFF">
      <div style="padding:18px 24px;background:#0A2A33;color:#FFB020;font-size:18px;font-weight:700">Fuel Fleet</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 12px;font-size:22px">${title}</h1>
        ${content}
      </div>
    </div>
  </body>
</html>`.markup;
}
