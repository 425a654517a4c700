import { buildCategoryKey, STANDARD_EXPENSE_CATEGORIES } from '@fuel-fleet/domain/expenses';
import type { TFunction } from 'i18next';
import { getCategoryName } from '../../components/expense-category-name.ts';
import type { PickerOption } from '../../ui/PickerSheet.tsx';

/** The standard categories, then the others of `usedCategories`. Of several spellings, the last is the value. */
export function listCategoryOptions(t: TFunction, usedCategories: string[]): PickerOption[] {
  const categoriesByKey = new Map(
    [...STANDARD_EXPENSE_CATEGORIES, ...usedCategories].map((category) => [buildCategoryKey(category), category]),
  );
  return [...categoriesByKey.values()].map((category) => ({ value: category, label: getCategoryName(t, category) }));
}
