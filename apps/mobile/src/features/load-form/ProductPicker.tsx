import { productSchema } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductMark } from '../../components/ProductMark.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { LoadFormHandle } from './load-form-schema.ts';

export function ProductPicker({ form, lineIndex }: { form: LoadFormHandle; lineIndex: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { field } = useController({ control: form.control, name: `productLines.${lineIndex}.product` });
  return (
    <Row role="radiogroup" aria-label={t('loads.productLabel')} align="stretch" canWrap={isCompactLayout}>
      {productSchema.options.map((product) => {
        const isSelected = product === field.value;
        return (
          <Touchable
            key={product}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(product)}
            style={[styles.option, isCompactLayout && styles.halfWidth, isSelected && styles.selected]}
          >
            <ProductMark product={product} size={17} />
            <Text variant="secondary" weight="semibold" color={isSelected ? 'primary' : 'text'}>
              {t(`loads.product.${product}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
