import { buildHtml, type Html } from './html.ts';

export interface Field {
  name: string;
  label: string;
  value?: string;
  error?: string;
  autocomplete?: string;
}

interface TextField extends Field {
  type?: 'text' | 'email' | 'password';
  inputMode?: 'text' | 'email' | 'numeric';
}

interface SelectField extends Field {
  options: { value: string; label: string }[];
}

interface Form {
  action: string;
  submitLabel: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

/** The browser scrolls to the first field with `autofocus`, so an error is never out of sight. */
function buildControlAttributes({ name, error, autocomplete = 'off' }: Field): Html {
  return buildHtml`id="${name}" name="${name}" autocomplete="${autocomplete}" required
    aria-invalid="${String(error !== undefined)}" aria-describedby="${name}-error" ${error === undefined ? '' : 'autofocus'}`;
}

function buildFieldFrame({ name, label, error = '' }: Field, control: Html): Html {
  return buildHtml`<div class="field">
    <label for="${name}">${label}</label>
    ${control}
    <p class="field-error" id="${name}-error">${error}</p>
  </div>`;
}

export function buildTextField(field: TextField): Html {
  const { type = 'text', inputMode = type === 'email' ? 'email' : 'text', value = '' } = field;
  return buildFieldFrame(
    field,
    buildHtml`<input type="${type}" inputmode="${inputMode}" value="${value}" ${buildControlAttributes(field)}>`,
  );
}

export function buildSelectField(field: SelectField): Html {
  const options = field.options.map(
    ({ value, label }) =>
      buildHtml`<option value="${value}" ${value === field.value ? 'selected' : ''}>${label}</option>`,
  );
  return buildFieldFrame(
    field,
    buildHtml`<div class="select"><select ${buildControlAttributes(field)}>${options}</select></div>`,
  );
}

export function buildHiddenField(name: string, value: string): Html {
  return buildHtml`<input type="hidden" name="${name}" value="${value}">`;
}

export function buildLink(path: string, label: string): Html {
  return buildHtml`<a class="link" href="${path}">${label}</a>`;
}

export function buildNotice(tone: 'danger' | 'warning' | 'success', text: string): Html {
  return buildHtml`<p class="notice ${tone}" role="${tone === 'danger' ? 'alert' : 'status'}">${text}</p>`;
}

/** Posts to a route of `registerPageRoutes`. The server validates, so that every browser shows the same errors. */
export function buildForm({ action, submitLabel, variant = 'primary' }: Form, fields: Html[] = []): Html {
  return buildHtml`<form method="post" action="${action}" novalidate>
    ${fields}
    <button class="button ${variant}">${submitLabel}</button>
  </form>`;
}
