import type { LoadCriteria } from '@fuel-fleet/domain/load-search';
import { loadStatusSchema, type LoadStatus } from '@fuel-fleet/domain/loads';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadDateFilterChip } from '../../components/LoadDateFilterChip.tsx';
import { DriverFilterChip, SiteFilterChip } from '../../components/LoadFilterChips.tsx';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { PickerSheet } from '../../ui/PickerSheet.tsx';

export interface ApprovalFilter extends LoadCriteria {
  status: LoadStatus;
  /** Applies to submitted loads only. */
  isFlaggedOnly?: boolean;
}

interface ApprovalFilterChipsProps {
  filter: ApprovalFilter;
  pendingCount: number;
  onChange: (filter: ApprovalFilter) => void;
}

export function ApprovalFilterChips({ filter, pendingCount, onChange }: ApprovalFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isStatusPickerOpen, setIsStatusPickerOpen] = useState(false);
  const updateFilter = (changes: Partial<ApprovalFilter>): void => onChange({ ...filter, ...changes });
  const isSubmitted = filter.status === 'submitted';
  const statusLabel = t(`loads.status.${filter.status}`);
  return (
    <ChipRow>
      <Chip
        label={
          isSubmitted && pendingCount > 0
            ? t('approvals.filter.statusWithCount', { status: statusLabel, total: pendingCount })
            : statusLabel
        }
        isSelected
        trailingIcon={ChevronDown}
        onPress={() => setIsStatusPickerOpen(true)}
      />
      <DriverFilterChip selectedId={filter.driverId} onChange={(driverId) => updateFilter({ driverId })} />
      <LoadDateFilterChip range={filter} onChange={updateFilter} />
      <SiteFilterChip
        stop="terminal"
        selectedId={filter.terminalId}
        onChange={(terminalId) => updateFilter({ terminalId })}
      />
      {isSubmitted && (
        <Chip
          label={t('approvals.filter.flagged')}
          icon={Flag}
          isSelected={filter.isFlaggedOnly}
          onPress={() => updateFilter({ isFlaggedOnly: !filter.isFlaggedOnly })}
        />
      )}
      {isStatusPickerOpen && (
        <PickerSheet
          title={t('approvals.filter.status')}
          options={loadStatusSchema.options.map((status) => ({ value: status, label: t(`loads.status.${status}`) }))}
          selectedValues={[filter.status]}
          onSelect={(status) => {
            setIsStatusPickerOpen(false);
            updateFilter({ status, isFlaggedOnly: false });
          }}
          onClose={() => setIsStatusPickerOpen(false)}
        />
      )}
    </ChipRow>
  );
}
