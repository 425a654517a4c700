import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Chip } from '../../ui/Chip.tsx';
import { FieldError } from '../../ui/FieldFrame.tsx';
import { Row } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import type { AlertFormHandle } from './alert-form.ts';
import { AlertReach } from './AlertReach.tsx';

export function AlertZoneField({ form }: { form: AlertFormHandle }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { zones } = useReferenceData();
  const { field, fieldState } = useController({ control: form.control, name: 'zoneIds' });
  const zoneIds = field.value;
  // An archived zone stays on its alert: without it, the alert could go to the whole fleet.
  const [initialZoneIds] = useState(zoneIds);
  const selectableZones = formatter
    .sortByName(zones.values(), (zone) => zone.name)
    .filter(({ id, active }) => active || initialZoneIds.includes(id) || zoneIds.includes(id));

  return (
    <>
      <SectionHeader title={t('alerts.editor.zones')} />
      <Row canWrap>
        <Chip label={t('alerts.wholeFleet')} isSelected={zoneIds.length === 0} onPress={() => field.onChange([])} />
        {selectableZones.map(({ id, name, active }) => {
          const isSelected = zoneIds.includes(id);
          return (
            <Chip
              key={id}
              label={active ? name : t('alerts.editor.archivedZone', { name })}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? zoneIds.filter((zoneId) => zoneId !== id) : [...zoneIds, id])}
            />
          );
        })}
      </Row>
      <FieldError message={getValidationMessage(t, fieldState.error?.message)} />
      <AlertReach zoneIds={zoneIds} />
    </>
  );
}
