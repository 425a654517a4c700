import { buildHtml } from './html.ts';

/** The styles of `form-elements.ts`, with the values of the app's `ui/tokens.ts`. */
export const FORM_STYLE_SHEET = buildHtml`<style>
  :root {
    --danger: #B3261E; --danger-soft: #FDE7E5; --success: #0F7144; --success-soft: #DFF5E8;
    --warning: #8A5200; --warning-soft: #FFF0D1;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --danger: #FF938A; --danger-soft: #3E1714; --success: #5FD69B; --success-soft: #11301F;
      --warning: #FFC55C; --warning-soft: #382808;
    }
  }
  form { display: grid; gap: 16px; }
  .field { display: grid; gap: 6px; }
  .field label { color: var(--text-secondary); font-size: 14px; font-weight: 600; }
  .field input, .field select {
    width: 100%; min-width: 0; height: 52px; padding: 0 14px; border: 1.5px solid var(--border); border-radius: 14px;
    background: var(--surface); color: var(--text); font: inherit;
  }
  .field [aria-invalid='true'] { border-color: var(--danger); }
  .field-error { color: var(--danger); font-size: 14px; }
  .field-error:empty { display: none; }
  .notice { padding: 12px 16px; border-radius: 14px; font-weight: 500; }
  button.button { width: 100%; cursor: pointer; }
  main .secondary { background: var(--primary-soft); color: var(--primary); }
  main .danger { background: var(--danger-soft); color: var(--danger); }
  main .success { background: var(--success-soft); color: var(--success); }
  main .warning { background: var(--warning-soft); color: var(--warning); }
</style>`;
