import { buildHtml } from './html.ts';

/** The styles of `form-elements.ts`, with the values of the app's `ui/tokens.ts`. */
export const FORM_STYLE_SHEET = buildHtml`<style>
  :root {
    --danger: #B3261E; --danger-soft: #FDE7E5; --success: #0F7144; --success-soft: #DFF5E8;
    --warning: #8A5200; --warning-soft: #FFF0D1; --field-border: #8593A0;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --danger: #FF938A; --danger-soft: #3E1714; --success: #5FD69B; --success-soft: #11301F;
      --warning: #FFC55C; --warning-soft: #382808; --field-border: #677682;
    }
  }
  form { display: grid; gap: 16px; }
  .field { display: grid; gap: 6px; }
  .field label { color: var(--text-secondary); font-size: 14px; font-weight: 600; }
  .field input, .field select {
    width: 100%; min-width: 0; height: 52px; padding: 0 14px; border: 1px solid var(--field-border); border-radius: 14px;
    outline-offset: -1px; background: var(--surface); color: var(--text); font: inherit;
  }
  .field select { padding-right: 40px; appearance: none; text-overflow: ellipsis; }
  .select { position: relative; min-width: 0; }
  .select::after {
    content: ''; position: absolute; top: 19px; right: 18px; width: 8px; height: 8px; pointer-events: none;
    border: solid var(--text-secondary); border-width: 0 2px 2px 0; transform: rotate(45deg);
  }
  .field [aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
  .field-error { color: var(--danger); font-size: 14px; }
  .field-error:empty { display: none; }
  .notice { padding: 12px 16px; border-radius: 14px; font-weight: 500; }
  button.button { width: 100%; cursor: pointer; }
  main .secondary { background: var(--primary-soft); color: var(--primary); }
  main .danger { background: var(--danger-soft); color: var(--danger); }
  main .success { background: var(--success-soft); color: var(--success); }
  main .warning { background: var(--warning-soft); color: var(--warning); }
</style>`;
