import type { Page } from 'playwright-core';

const SCREEN_HEIGHT = 844;

/** How one screenshot shows a screen. Its name has the form "320-fr-dark". */
export interface Variant {
  name: string;
  width: number;
  language: string;
  colorScheme: 'light' | 'dark';
}

export function parseVariant(name: string): Variant {
  const [, width, language, colorScheme] = /^(\d{3})-(en|fr)-(light|dark)$/.exec(name) ?? [];
  if (language === undefined) {
    throw new Error(`variant=${name} does not have the form <width>-<en|fr>-<light|dark>`);
  }
  return { name, width: Number(width), language, colorScheme: colorScheme === 'dark' ? 'dark' : 'light' };
}

/** Changes the running app, so that one pass through a scenario serves every variant. */
export async function applyVariant(page: Page, { width, language, colorScheme }: Variant): Promise<void> {
  await page.setViewportSize({ width, height: SCREEN_HEIGHT });
  await page.emulateMedia({ colorScheme });
  await setLanguage(page, language);
}

export async function setLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('preview-language', { detail })), language);
}
