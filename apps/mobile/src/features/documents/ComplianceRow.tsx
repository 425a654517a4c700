import { countDaysBetween, type LocalDate } from '@fuel-fleet/domain/calendar';
import { listUrgentItems, type ComplianceItem } from '@fuel-fleet/domain/compliance';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDocumentTitle } from '../../components/document-names.ts';
import type { DocumentView } from '../../data/queries/documents.ts';
import type { OwnerCompliance } from '../../data/queries/fleet-compliance.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { toOwnerParameters } from '../../routes/documents.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Icon, IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useIsCompactLayout, useIsNarrowLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING, TONE_COLORS, TOUCH_TARGET_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { STATUS_TONES } from './document-appearance.ts';
import { useItemNavigation } from './use-compliance-items.ts';

const AVATAR_SIZE = 32;

export interface NamedCompliance extends OwnerCompliance {
  name: string;
}

interface ComplianceRowProps {
  compliance: NamedCompliance;
  today: LocalDate;
}

function ComplianceCell({
  compliance,
  item,
  today,
}: ComplianceRowProps & { item: ComplianceItem<DocumentView> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  const formatter = useFormatter();
  const openItem = useItemNavigation(compliance.owner);
  const { documentType, document, state } = item;
  const title = getDocumentTitle(t, document ?? item);
  const { foreground } = TONE_COLORS[STATUS_TONES[state]];
  const stateText = t(`documents.state.${state}`);
  const shortStateText = state === 'missing' ? t('documents.compliance.missing') : stateText;
  const daysLeft = document && state === 'expiring' ? countDaysBetween(today, document.expiresOn) : undefined;
  return (
    <Touchable
      aria-label={t('documents.compliance.cell', { name: compliance.name, title, state: stateText })}
      accessibilityHint={
        document && t('documents.detail.validUntil', { date: formatter.formatDate(document.expiresOn) })
      }
      onPress={() => openItem(item)}
      style={[
        styles.cell,
        styles[state],
        isNarrowLayout ? styles.contentWidthCell : styles.equalCell,
        isCompactLayout && styles.paddedCell,
      ]}
    >
      <Text variant="badge" weight="regular" align="center" color={state === 'valid' ? 'textSecondary' : foreground}>
        {documentType === 'other' ? title : t(`documents.shortType.${documentType}`)}
      </Text>
      <Text variant="badge" align="center" color={foreground}>
        {daysLeft === undefined ? shortStateText : t('documents.compliance.daysLeft', { count: daysLeft })}
      </Text>
    </Touchable>
  );
}

/** One row of the grid. Each cell names its type, so that the grid needs no header and can wrap at large text sizes. */
export function ComplianceRow({ compliance, today }: ComplianceRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  const { owner, name, items } = compliance;
  const requiredItems = items.filter((item) => item.documentType !== 'other');
  const urgentOtherItems = listUrgentItems(items).filter((item) => item.documentType === 'other');
  const avatar =
    owner.kind === 'driver' ? (
      <Avatar fullName={name} size={AVATAR_SIZE} />
    ) : (
      <IconTile icon={Truck} size={AVATAR_SIZE} />
    );
  return (
    <Column gap="xs" style={[styles.row, isNarrowLayout && !isCompactLayout && styles.narrowRow]}>
      <Touchable aria-label={name} onPress={() => navigation.navigate('OwnerDocuments', toOwnerParameters(owner))}>
        <Row style={styles.heading}>
          {!isCompactLayout && avatar}
          <Text weight="semibold" isFlexible>
            {name}
          </Text>
          <Icon icon={ChevronRight} />
        </Row>
      </Touchable>
      <Row gap="xs" align="stretch" canWrap={isNarrowLayout}>
        {requiredItems.map((item) => (
          <ComplianceCell key={item.documentType} compliance={compliance} item={item} today={today} />
        ))}
      </Row>
      {urgentOtherItems.map((item) => (
        <Row key={item.document?.id}>
          <ComplianceCell compliance={compliance} item={item} today={today} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  narrowRow: { paddingHorizontal: SPACING.sm },
  heading: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm, marginBottom: -SPACING.xs },
  cell: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  equalCell: { flex: 1 },
  contentWidthCell: { flexGrow: 1, minWidth: TOUCH_TARGET_SIZE, maxWidth: '100%', paddingHorizontal: 1 },
  paddedCell: { paddingHorizontal: SPACING.sm },
  valid: { backgroundColor: colors.background },
  expiring: { backgroundColor: colors.warningSoft },
  expired: { backgroundColor: colors.dangerSoft },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.placeholder },
}));
