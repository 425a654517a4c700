import type { Page } from 'playwright-core';

/** The screen size in dp and the theme of one screenshot. Its name has the form "320x693-dark". */
export interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
}

export function parseVariant(name: string): Variant {
  const [, width, height, colorScheme] = /^(\d+)x(\d+)-(light|dark)$/.exec(name) ?? [];
  if (colorScheme !== 'light' && colorScheme !== 'dark') {
    throw new Error(`variant=${name} does not have the form <width>x<height>-<light|dark>`);
  }
  return { name, width: Number(width), height: Number(height), colorScheme };
}

/** Changes the running app, so that one pass through a scenario serves every variant. */
export async function applyVariant(page: Page, { width, height, colorScheme }: Variant): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
}
