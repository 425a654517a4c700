import type { LoadInput } from '@fuel-fleet/domain/loads';
import { isNegativeAmount } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LoadView } from '../data/queries/loads.ts';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsCompactLayout } from '../ui/theme.ts';
import { SPACING } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { ProductMark } from './ProductMark.tsx';

/** The approved pay, a muted estimate, or "Rate not set". A rejected load has no amount. */
export function LoadAmount({ load }: { load: Pick<LoadView, 'status' | 'pay'> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (load.status === 'rejected') {
    return null;
  }
  if (load.pay === undefined) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t('loads.rateNotSet')}
      </Text>
    );
  }
  const color = load.status === 'approved' ? 'text' : 'textSecondary';
  return (
    <Text weight="semibold" isTabular color={isNegativeAmount(load.pay.payAmount) ? 'danger' : color}>
      {formatter.formatMoney(load.pay.payAmount)}
    </Text>
  );
}

function RowLine({ children, trailing }: { children: ReactNode; trailing: ReactNode }): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Row justify="space-between" canWrap={isCompactLayout} style={styles.line}>
      <Row style={styles.lineStart}>{children}</Row>
      {trailing}
    </Row>
  );
}

interface LoadRowProps {
  load: Pick<LoadInput, 'stationId' | 'product' | 'litres' | 'productLines'>;
  /** The third line. It wraps, so a BOL number in it is never truncated. */
  details: string;
  /** `amount`, `badge` and `note` end the first, second and third lines. */
  amount?: ReactNode;
  badge?: ReactNode;
  note?: ReactNode;
  /** A control of its own, which takes the place of the row's left padding. */
  leading?: ReactNode;
  onPress: () => void;
}

export function LoadRow({ load, details, amount, badge, note, leading, onPress }: LoadRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { stations } = useReferenceData();
  const otherCount = load.productLines.length - 1;
  const summary = {
    litres: formatter.formatLitres(load.litres),
    product: t(`loads.product.${load.product}`),
    otherCount,
  };
  return (
    <Row gap="none" align="stretch">
      {leading}
      <Touchable onPress={() => onPress()} style={[styles.row, Boolean(leading) && styles.rowAfterLeading]}>
        <Column gap="xxs">
          <RowLine trailing={amount}>
            <Text weight="semibold" style={styles.text}>
              {stations.get(load.stationId)?.name ?? t('common.removed')}
            </Text>
          </RowLine>
          <RowLine trailing={badge}>
            <ProductMark product={load.product} />
            <Text variant="secondary" style={styles.text}>
              {t(otherCount > 0 ? 'loads.mixedProductSummary' : 'loads.productSummary', summary)}
            </Text>
          </RowLine>
          <RowLine trailing={note}>
            <Text variant="secondary" color="textSecondary" style={styles.text}>
              {details}
            </Text>
          </RowLine>
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  rowAfterLeading: { paddingLeft: 0 },
  row: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { rowGap: SPACING.xxs },
  lineStart: { flexShrink: 1, columnGap: 6 },
  text: { flexShrink: 1 },
});
