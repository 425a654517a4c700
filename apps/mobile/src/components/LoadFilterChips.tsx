import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Chip } from '../ui/Chip.tsx';
import { PickerSheet, type PickerOption } from '../ui/PickerSheet.tsx';
import type { RouteStop } from './RouteCard.tsx';
import { useDriverOptions } from './use-driver-options.ts';

const ALL_VALUE = 'all';

interface FilterProps {
  /** Undefined matches every record. */
  selectedId: string | undefined;
  onChange: (selectedId: string | undefined) => void;
}

interface RecordFilterChipProps extends FilterProps {
  title: string;
  allLabel: string;
  options: PickerOption[];
}

export function RecordFilterChip({ title, allLabel, options, selectedId, onChange }: RecordFilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === selectedId)?.label ?? title}
        isSelected={selectedId !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: ALL_VALUE, label: allLabel }, ...options]}
          selectedValues={[selectedId ?? ALL_VALUE]}
          onSelect={(value) => {
            setIsOpen(false);
            onChange(value === ALL_VALUE ? undefined : value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DriverFilterChip(props: FilterProps): ReactNode {
  const { t } = useTranslation();
  const options = useDriverOptions();
  return (
    <RecordFilterChip
      {...props}
      title={t('approvals.filter.driver')}
      allLabel={t('approvals.filter.allDrivers')}
      options={options}
    />
  );
}

/** Includes archived sites, because old loads name them. */
export function SiteFilterChip({ stop, ...props }: FilterProps & { stop: RouteStop }): ReactNode {
  const { t } = useTranslation();
  const sites: Map<string, { id: string; name: string; city: string }> = useReferenceData()[`${stop}s`];
  const options = useFormatter()
    .sortByName(sites.values(), (site) => site.name)
    .map(({ id, name, city }) => ({ value: id, label: name, detail: city }));
  const allLabel = t(stop === 'terminal' ? 'approvals.filter.allTerminals' : 'approvals.filter.allStations');
  return <RecordFilterChip {...props} title={t(`loads.${stop}`)} allLabel={allLabel} options={options} />;
}
