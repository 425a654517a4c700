import { productSchema } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductMark } from '../../components/ProductMark.tsx';
import { TilePicker } from '../../ui/TilePicker.tsx';
import type { LoadFormHandle } from './load-form-schema.ts';

export function ProductPicker({ form, lineIndex }: { form: LoadFormHandle; lineIndex: number }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: `productLines.${lineIndex}.product` });
  const options = productSchema.options.map((product) => ({
    value: product,
    label: t(`loads.product.${product}`),
    mark: <ProductMark product={product} size={17} />,
  }));
  return <TilePicker label={t('loads.productLabel')} options={options} value={field.value} onChange={field.onChange} />;
}
