import type { ReactNode } from 'react';

export function TaxSettingsScreen(): ReactNode {
  return null;
}
