import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import type { PickerOption } from '../ui/PickerSheet.tsx';

/** Every driver who can have loads: the active ones by name, then the deactivated ones. */
export function useDriverOptions(): PickerOption[] {
  const { t } = useTranslation();
  const { users } = useReferenceData();
  return useFormatter()
    .sortByName(users.values(), (user) => user.fullName)
    .filter((user) => user.role === 'driver')
    .sort((first, second) => Number(second.active) - Number(first.active))
    .map(({ id, fullName, active }) => ({
      value: id,
      label: fullName,
      detail: active ? undefined : t('approvals.filter.deactivated'),
    }));
}
