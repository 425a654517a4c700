import { addDays, getWeekStart } from '@fuel-fleet/domain/calendar';
import type { LoadCriteria } from '@fuel-fleet/domain/load-search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../data/queries/current-time.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Button } from '../ui/Button.tsx';
import { Chip } from '../ui/Chip.tsx';
import { Row } from '../ui/layout.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { DateField } from './forms/DateField.tsx';

type DateRange = Pick<LoadCriteria, 'firstDate' | 'lastDate'>;

function usePresets(): { label: string; range: DateRange }[] {
  const { t } = useTranslation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const weekStart = getWeekStart(today);
  return [
    { label: t('approvals.filter.anyDate'), range: { firstDate: undefined, lastDate: undefined } },
    { label: t('format.today'), range: { firstDate: today, lastDate: today } },
    { label: t('format.yesterday'), range: { firstDate: yesterday, lastDate: yesterday } },
    { label: t('common.thisWeek'), range: { firstDate: weekStart, lastDate: addDays(weekStart, 6) } },
    { label: t('common.lastWeek'), range: { firstDate: addDays(weekStart, -7), lastDate: addDays(weekStart, -1) } },
  ];
}

/** Returns undefined for a range without bounds. */
function useRangeText({ firstDate, lastDate }: DateRange): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const first = firstDate && formatter.formatDate(firstDate);
  const last = lastDate && formatter.formatDate(lastDate);
  if (first === last) {
    return first;
  }
  if (first === undefined) {
    return t('approvals.filter.until', { date: last });
  }
  return last === undefined
    ? t('approvals.filter.since', { date: first })
    : t('approvals.filter.range', { first, last });
}

export function LoadDateFilterChip({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const { firstDate, lastDate } = range;
  const { t } = useTranslation();
  const presets = usePresets();
  const rangeText = useRangeText(range);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        label={rangeText ?? t('approvals.filter.date')}
        isSelected={rangeText !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('approvals.filter.date')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <Row canWrap>
            {presets.map((preset) => (
              <Chip
                key={preset.label}
                label={preset.label}
                isSelected={preset.range.firstDate === firstDate && preset.range.lastDate === lastDate}
                onPress={() => {
                  closeSheet();
                  onChange(preset.range);
                }}
              />
            ))}
          </Row>
          <DateField
            label={t('approvals.filter.firstDate')}
            mode="date"
            value={firstDate ?? ''}
            maximumValue={lastDate}
            onChange={(date) => onChange({ firstDate: date, lastDate })}
          />
          <DateField
            label={t('approvals.filter.lastDate')}
            mode="date"
            value={lastDate ?? ''}
            minimumValue={firstDate}
            onChange={(date) => onChange({ firstDate, lastDate: date })}
          />
        </Sheet>
      )}
    </>
  );
}
