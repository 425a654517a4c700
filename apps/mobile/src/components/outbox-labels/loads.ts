import Truck from 'lucide-react-native/icons/truck';
import type { LoadOutboxInputs } from '../../data/sync/outbox-types/loads.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const LOAD_OUTBOX_LABELS: OutboxLabelBuilders<LoadOutboxInputs> = {
  load: (load, { t, formatter, referenceData }) => ({
    icon: Truck,
    title: t('loads.withBolNumber', { bolNumber: load.bolNumber }),
    detail: joinDetails(
      referenceData.stations.get(load.stationId)?.name,
      formatter.formatLitres(load.litres),
      formatter.formatDateTime(load.loadedAt),
    ),
  }),
};
