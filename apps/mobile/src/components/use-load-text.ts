import type { LoadInput } from '@fuel-fleet/domain/loads';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';

/** Returns a function that writes a load as plain text, with all that someone needs to enter it again. */
export function useLoadText(): (load: LoadInput) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { terminals, stations, trucks } = useReferenceData();

  return function formatLoadText(load) {
    const removed = t('common.removed');
    const station = stations.get(load.stationId);
    const lines = [
      `${t('loads.bolNumber')} ${load.bolNumber}`,
      t('common.route', {
        terminal: terminals.get(load.terminalId)?.name ?? removed,
        station: station ? `${station.name}, ${station.city}` : removed,
      }),
      ...load.productLines.map((line) =>
        t('loads.productSummary', {
          litres: formatter.formatLitres(line.litres),
          product: t(`loads.product.${line.product}`),
        }),
      ),
      t('format.dateAndTime', {
        date: formatter.formatPattern(load.loadedAt, t('format.dateWithYearPattern')),
        time: formatter.formatTime(load.loadedAt),
      }),
      t('common.unit', { unitNumber: trucks.get(load.truckId)?.unitNumber ?? removed }),
      load.notes,
    ];
    return lines.filter(Boolean).join('\n');
  };
}
