import type { LoadInput } from '@fuel-fleet/domain/loads';
import { useTranslation } from 'react-i18next';
import { useLoadFields } from './use-load-fields.ts';

/** Returns a function that writes a load as plain text, with all that someone needs to enter it again. */
export function useLoadText(): (load: LoadInput) => string {
  const { t } = useTranslation();
  const formatLoadFields = useLoadFields();

  return function formatLoadText(load) {
    const { bolNumber, terminal, station, litres, loadedAt, truck, accessorials, notes } = formatLoadFields(load);
    const route = t('common.route', { terminal, station });
    const lines = [`${t('loads.bolNumber')} ${bolNumber}`, route, litres, loadedAt, truck, accessorials, notes];
    return lines.filter(Boolean).join('\n');
  };
}
