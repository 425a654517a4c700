import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/session/session-context.ts';

/** Says how the current user gets a terminal, station or truck when the fleet has none. */
export function useEmptyPickerMessage(): string {
  const { t } = useTranslation();
  return t(useAccount().role === 'broker' ? 'approvals.entry.noFleetRecords' : 'loads.form.noFleetRecords');
}
