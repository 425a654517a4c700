import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en/index.ts';
import { fr } from './fr/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

interface Catalogue {
  [key: string]: string | Catalogue;
}

/** French has the plural category `many` for whole millions. Without a `_many` key, i18next falls back to English. */
function addManyForms(catalogue: Catalogue): Catalogue {
  const result = { ...catalogue };
  for (const [key, value] of Object.entries(catalogue)) {
    if (typeof value !== 'string') {
      result[key] = addManyForms(value);
    } else if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en-CA',
  fallbackLng: 'en',
  resources: { en: { translation: en }, fr: { translation: addManyForms(fr) } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});
