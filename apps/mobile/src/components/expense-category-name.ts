import { findStandardCategory } from '@fuel-fleet/domain/expenses';
import type { TFunction } from 'i18next';

export function getCategoryName(t: TFunction, category: string): string {
  const standardCategory = findStandardCategory(category);
  return standardCategory === undefined ? category : t(`insights.expenses.categories.${standardCategory}`);
}
