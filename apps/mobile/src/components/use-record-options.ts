import { useFormatter } from '../i18n/formatter-context.ts';
import type { PickerOption } from '../ui/PickerSheet.tsx';

interface NamedRecord {
  id: string;
  name: string;
  active: boolean;
  city?: string;
}

/** Lists the active records as picker options, sorted by name. */
export function useRecordOptions(records: Map<string, NamedRecord>): PickerOption[] {
  return useFormatter()
    .sortByName(records.values(), (record) => record.name)
    .filter((record) => record.active)
    .map(({ id, name, city }) => ({ value: id, label: name, detail: city }));
}
