import { listReviewFlags } from '@fuel-fleet/domain/approvals';
import { isNegativeAmount, type Money } from '@fuel-fleet/domain/money';
import Check from 'lucide-react-native/icons/check';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadRow } from '../../components/LoadRow.tsx';
import { useBrokerLoadDetails } from '../../components/use-broker-load-details.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { FLAG_APPEARANCES } from './flag-appearances.ts';

interface PendingLoadRowProps {
  load: LoadView;
  showsDate: boolean;
  hasExpiredDocument: boolean;
  isSelected: boolean;
  /** Leaves out the checkbox and "Set rate". */
  isReadOnly: boolean;
  onToggle: (loadId: string) => void;
  onPress: (loadId: string) => void;
}

function SelectionCheckbox({ load, isSelected, onToggle }: PendingLoadRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('approvals.selectLoad', { bolNumber: load.bolNumber })}
      aria-checked={isSelected}
      onPress={() => onToggle(load.id)}
      style={styles.checkbox}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
      </View>
    </Touchable>
  );
}

function SetRateButton({ load: { terminalId, stationId, bolNumber } }: { load: LoadView }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('approvals.setRate')}
      accessibilityLabel={t('approvals.setRateForLoad', { bolNumber })}
      onPress={() => navigation.navigate('RateForm', { terminalId, stationId })}
      style={styles.setRateButton}
    />
  );
}

function PendingAmount({ amount }: { amount: Money }): ReactNode {
  const formatter = useFormatter();
  return (
    <Text weight="semibold" isTabular color={isNegativeAmount(amount) ? 'danger' : 'text'}>
      {formatter.formatMoney(amount)}
    </Text>
  );
}

/** The most important of the facts that do not keep a load out of a bulk approval. */
function ReadyBadge({ load, hasExpiredDocument }: PendingLoadRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (hasExpiredDocument) {
    return <Badge tone="warning" icon={IdCard} label={t('approvals.expiredDocument')} />;
  }
  if (load.photoPaths.length === 0) {
    return <Badge icon={ImageOff} label={t('approvals.noPhoto')} />;
  }
  if (load.notes !== null) {
    return <Badge tone="info" icon={NotebookPen} label={t('loads.notes')} />;
  }
  const count = load.photoPaths.length;
  return (
    <Badge
      icon={ImageIcon}
      label={formatter.formatNumber(count)}
      accessibilityLabel={t('status.waitingCount.photo', { count })}
    />
  );
}

/** A flagged load shows its first flag. A ready load has a checkbox. */
export const PendingLoadRow = memo(function PendingLoadRow(props: PendingLoadRowProps): ReactNode {
  const { load, showsDate, isReadOnly, onPress } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [flag] = listReviewFlags(load, load.pay);
  const timeText = showsDate ? formatter.formatDate(load.localDate) : formatter.formatTime(load.loadedAt);
  const details = useBrokerLoadDetails(load, timeText);
  return (
    <>
      <LoadRow
        load={load}
        details={details}
        leading={flag === undefined && !isReadOnly && <SelectionCheckbox {...props} />}
        amount={load.pay && <PendingAmount amount={load.pay.payAmount} />}
        badge={
          flag ? <Badge {...FLAG_APPEARANCES[flag]} label={t(`approvals.flag.${flag}`)} /> : <ReadyBadge {...props} />
        }
        onPress={() => onPress(load.id)}
      />
      {/* VoiceOver cannot focus a control inside the row, which is one accessibility element. */}
      {load.pay === undefined && !isReadOnly && <SetRateButton load={load} />}
    </>
  );
});

const useStyles = createStyles((colors) => ({
  checkbox: { justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.placeholder,
  },
  selectedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
  setRateButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
}));
