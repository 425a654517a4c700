import { addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../data/queries/current-time.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { IconButton } from '../ui/IconButton.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { createStyles } from '../ui/theme.ts';
import { RADIUS, SPACING } from '../ui/tokens.ts';

interface WeekPickerProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
  /** Replaces "This week", "Last week" or "Next week". */
  caption?: string;
  firstWeekStart?: LocalDate;
  lastWeekStart?: LocalDate;
}

export function WeekPicker({
  weekStart,
  onChange,
  caption,
  firstWeekStart,
  lastWeekStart,
}: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const currentWeekStart = getWeekStart(useToday());
  const relativeCaptions = {
    [addWeeks(currentWeekStart, -1)]: t('common.lastWeek'),
    [currentWeekStart]: t('common.thisWeek'),
    [addWeeks(currentWeekStart, 1)]: t('common.nextWeek'),
  };
  const captionText = caption ?? relativeCaptions[weekStart];
  return (
    <Row gap="none" style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        color="text"
        label={t('common.previousWeek')}
        isDisabled={weekStart === firstWeekStart}
        onPress={() => onChange(addWeeks(weekStart, -1))}
      />
      <Row gap="xs" justify="center" align="baseline" canWrap isFlexible accessible aria-live="polite">
        <Text weight="semibold" align="center">
          {formatter.formatWeek(weekStart)}
        </Text>
        {captionText !== undefined && <Text variant="secondary" color="textSecondary">{`· ${captionText}`}</Text>}
      </Row>
      <IconButton
        icon={ChevronRight}
        color="text"
        label={t('common.nextWeek')}
        isDisabled={weekStart === lastWeekStart}
        onPress={() => onChange(addWeeks(weekStart, 1))}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  picker: { padding: SPACING.xxs, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
