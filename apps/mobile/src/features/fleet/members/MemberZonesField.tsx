import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { PickerSheet } from '../../../ui/PickerSheet.tsx';
import { PressableField } from '../../../ui/SelectField.tsx';
import { formatZoneNames } from '../record-names.ts';

interface MemberZonesFieldProps {
  zoneIds: string[];
  error: string | undefined;
  onChange: (zoneIds: string[]) => void;
}

export function MemberZonesField({ zoneIds, error, onChange }: MemberZonesFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { zones } = useReferenceData();
  const [isOpen, setIsOpen] = useState(false);
  const options = formatter
    .sortByName(zones.values(), (zone) => zone.name)
    .filter((zone) => zone.active || zoneIds.includes(zone.id))
    .map((zone) => ({ value: zone.id, label: zone.name }));

  function toggleZone(toggledId: string): void {
    const otherIds = zoneIds.filter((zoneId) => zoneId !== toggledId && zones.has(zoneId));
    onChange(zoneIds.includes(toggledId) ? otherIds : [...otherIds, toggledId]);
  }

  return (
    <>
      <PressableField
        label={t('fleet.member.zones')}
        hint={t('fleet.member.zonesHint')}
        error={error}
        valueText={formatZoneNames(t, zones, zoneIds)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('fleet.member.zones')}
          options={options}
          selectedValues={zoneIds}
          emptyMessage={t('fleet.member.noZones')}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onSelect={toggleZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
