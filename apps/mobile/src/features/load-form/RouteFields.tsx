import { groupItems, listUniqueValues } from '@fuel-fleet/domain/collections';
import type { StationRecord, TerminalRecord } from '@fuel-fleet/domain/fleet';
import type { LoadInput } from '@fuel-fleet/domain/loads';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouteCard, type RouteStop } from '../../components/RouteCard.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { PickerSheet } from '../../ui/PickerSheet.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import type { LoadFormHandle } from './load-form-schema.ts';
import { useEmptyPickerMessage } from './use-empty-picker-message.ts';

const MAX_RECENT_CHOICES = 6;
const MAX_STACKED_ROUTES = 3;
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface RouteFieldsProps {
  form: LoadFormHandle;
  /** Newest first. */
  recentLoads: LoadInput[];
}

export function RecentRoutes({ form, recentLoads }: RouteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const { terminals, stations } = useReferenceData();
  const [terminalId, stationId] = useWatch({ control: form.control, name: ['terminalId', 'stationId'] });
  const usableLoads = recentLoads.filter(
    (load) => terminals.get(load.terminalId)?.active && stations.get(load.stationId)?.active,
  );
  const latestRouteLoads = [...groupItems(usableLoads, buildRouteKey).values()].flatMap((loads) => loads.slice(0, 1));
  if (latestRouteLoads.length === 0) {
    return null;
  }

  function selectRoute(load: LoadInput): void {
    form.setValue('terminalId', load.terminalId, USER_EDIT);
    form.setValue('stationId', load.stationId, USER_EDIT);
    form.setValue('productLines.0.product', load.product, USER_EDIT);
    form.setFocus('bolNumber');
  }

  const chips = latestRouteLoads.slice(0, MAX_RECENT_CHOICES).map((load) => (
    <Chip
      key={buildRouteKey(load)}
      label={t('common.route', {
        terminal: terminals.get(load.terminalId)?.name,
        station: stations.get(load.stationId)?.name,
      })}
      isSelected={load.terminalId === terminalId && load.stationId === stationId}
      onPress={() => selectRoute(load)}
    />
  ));
  // With large text one chip fills the width, and nothing would show that the row scrolls.
  return isCompactLayout ? <Row canWrap>{chips.slice(0, MAX_STACKED_ROUTES)}</Row> : <ChipRow>{chips}</ChipRow>;
}

function StopPicker({
  form,
  recentLoads,
  stop,
  onClose,
}: RouteFieldsProps & { stop: RouteStop; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const emptyMessage = useEmptyPickerMessage();
  const fieldName = `${stop}Id` as const;
  const records: Map<string, TerminalRecord | StationRecord> = useReferenceData()[`${stop}s`];
  const options = formatter
    .sortByName(records.values(), (record) => record.name)
    .filter((record) => record.active)
    .map((record) => ({
      value: record.id,
      label: record.name,
      detail: joinDetails(record.city, record.type === 'station' && record.address),
    }));
  return (
    <PickerSheet
      title={t(`loads.${stop}`)}
      options={options}
      selectedValues={[form.getValues(fieldName)]}
      recentValues={listUniqueValues(recentLoads.map((load) => load[fieldName])).slice(0, MAX_RECENT_CHOICES)}
      emptyMessage={emptyMessage}
      onSelect={(id) => {
        onClose();
        form.setValue(fieldName, id, USER_EDIT);
      }}
      onClose={onClose}
    />
  );
}

export function RouteFields({ form, recentLoads }: RouteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [terminalId, stationId] = useWatch({ control: form.control, name: ['terminalId', 'stationId'] });
  const { errors } = useFormState({ control: form.control });
  const [openStop, setOpenStop] = useState<RouteStop>();
  return (
    <>
      <RouteCard
        route={{ terminalId, stationId }}
        errors={{
          terminal: getValidationMessage(t, errors.terminalId?.message),
          station: getValidationMessage(t, errors.stationId?.message),
        }}
        onPressStop={setOpenStop}
      />
      {openStop && (
        <StopPicker form={form} recentLoads={recentLoads} stop={openStop} onClose={() => setOpenStop(undefined)} />
      )}
    </>
  );
}
