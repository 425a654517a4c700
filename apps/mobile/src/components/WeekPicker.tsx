import { addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { buildPeriod } from '@fuel-fleet/domain/insights';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../data/queries/current-time.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { IconButton } from '../ui/IconButton.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { createStyles } from '../ui/theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { announceMessage } from '../ui/use-announcement.ts';
import { DateDialog } from './forms/DateDialog.tsx';

interface WeekPickerProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
  /** Replaces "This week", "Last week" or "Next week". */
  caption?: string;
  firstWeekStart?: LocalDate;
  lastWeekStart?: LocalDate;
  /** Picks a period of this many weeks, of which `weekStart` is the last. */
  weekCount?: number;
}

/** The picker stays on screen while the content scrolls, so its text scales less than body text. */
const MAX_FONT_SCALE = 1.4;

function WeekLabel({ weekText, captionText }: { weekText: string; captionText: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="center" align="baseline" canWrap style={styles.labelText}>
      <Text weight="semibold" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.wrappingText}>
        {weekText}
      </Text>
      {captionText !== undefined && (
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.wrappingText}
        >
          {captionText}
        </Text>
      )}
    </Row>
  );
}

/** The arrows move one period. The label opens a calendar, for a distant week. */
export function WeekPicker({
  weekStart,
  onChange,
  caption,
  firstWeekStart,
  lastWeekStart,
  weekCount = 1,
}: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const weekText = formatter.formatPeriod(buildPeriod(weekStart, weekCount));
  const isOneWeek = weekCount === 1;
  const nextWeekStart = addWeeks(weekStart, weekCount);
  const currentWeekStart = getWeekStart(useToday());
  const relativeCaptions = {
    [addWeeks(currentWeekStart, -1)]: t('common.lastWeek'),
    [currentWeekStart]: t('common.thisWeek'),
    [addWeeks(currentWeekStart, 1)]: t('common.nextWeek'),
  };
  const captionText = caption ?? (isOneWeek ? relativeCaptions[weekStart] : undefined);

  function selectWeek(selectedWeekStart: LocalDate): void {
    onChange(selectedWeekStart);
    announceMessage(formatter.formatPeriod(buildPeriod(selectedWeekStart, weekCount)));
  }

  return (
    <Row gap="none" style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        color="text"
        label={t(isOneWeek ? 'common.previousWeek' : 'common.previousPeriod')}
        isDisabled={weekStart === firstWeekStart}
        onPress={() => selectWeek(addWeeks(weekStart, -weekCount))}
      />
      <Touchable
        aria-label={t('payroll.chooseWeekLabel', { week: weekText })}
        accessibilityHint={captionText}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.label}
      >
        <WeekLabel weekText={weekText} captionText={captionText} />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        color="text"
        label={t(isOneWeek ? 'common.nextWeek' : 'common.nextPeriod')}
        isDisabled={weekStart === lastWeekStart}
        onPress={() =>
          selectWeek(lastWeekStart !== undefined && nextWeekStart > lastWeekStart ? lastWeekStart : nextWeekStart)
        }
      />
      {isCalendarOpen && (
        <DateDialog
          title={t('payroll.chooseWeek')}
          mode="date"
          value={weekStart}
          minimumValue={firstWeekStart}
          maximumValue={lastWeekStart && getWeekEnd(lastWeekStart)}
          onChange={(date) => selectWeek(getWeekStart(date))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  label: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  labelText: { rowGap: 0 },
  wrappingText: { maxWidth: '100%' },
  picker: { paddingHorizontal: SPACING.xxs, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
