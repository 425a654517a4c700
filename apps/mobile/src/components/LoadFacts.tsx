import type { LoadInput } from '@fuel-fleet/domain/loads';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Card, ListCard } from '../ui/Card.tsx';
import { Row } from '../ui/layout.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { Text } from '../ui/Text.tsx';
import { SPACING } from '../ui/tokens.ts';
import { BolColumns } from './BolColumns.tsx';
import { ProductMark } from './ProductMark.tsx';

function FigureCard({ label, value, mark }: { label: string; value: string; mark?: ReactNode }): ReactNode {
  return (
    <Card gap="none" accessible style={styles.figureCard}>
      <Row>
        {mark}
        <Text variant="secondary" color="textSecondary" isFlexible>
          {label}
        </Text>
      </Row>
      <Text variant="figure" selectable>
        {value}
      </Text>
    </Card>
  );
}

/** The figures that are compared with the paper BOL. */
export function LoadFigures({ load }: { load: LoadInput }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasOneProduct = load.productLines.length === 1;
  return (
    <>
      <BolColumns
        bolNumber={load.bolNumber}
        first={<FigureCard label={t('loads.bolNumber')} value={load.bolNumber} />}
        second={
          <FigureCard
            label={hasOneProduct ? t(`loads.product.${load.product}`) : t('loads.litres')}
            mark={hasOneProduct && <ProductMark product={load.product} />}
            value={formatter.formatLitres(load.litres)}
          />
        }
      />
      {!hasOneProduct && (
        <ListCard>
          {load.productLines.map((line, index) => (
            <ListRow
              key={index}
              leading={<ProductMark product={line.product} size={16} />}
              title={t(`loads.product.${line.product}`)}
              value={formatter.formatLitres(line.litres)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function LoadFacts({ load }: { load: LoadInput }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const truck = useReferenceData().trucks.get(load.truckId);
  return (
    <ListCard>
      <ListRow
        icon={Truck}
        title={t('loads.truck')}
        value={truck ? t('common.unit', { unitNumber: truck.unitNumber }) : t('common.removed')}
      />
      <ListRow icon={Clock} title={t('loads.loadedAt')} value={formatter.formatDateTime(load.loadedAt)} />
      {load.notes !== null && <ListRow icon={NotebookPen} title={t('loads.notes')} subtitle={load.notes} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figureCard: { flexGrow: 1, paddingVertical: SPACING.md },
});
