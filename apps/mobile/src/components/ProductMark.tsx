import type { Product } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { Circle, Polygon, Rect, Svg } from 'react-native-svg';
import { useColors } from '../ui/theme.ts';

/** The shape and colour of a product's tag. It always appears beside the product's name. */
export function ProductMark({ product, size = 13 }: { product: Product; size?: number }): ReactNode {
  const colors = useColors();
  const shapes: Record<Product, ReactNode> = {
    regular: (
      <Circle cx={8} cy={8} r={6.4} fill={colors.productRegular} stroke={colors.textSecondary} strokeWidth={1.6} />
    ),
    premium: <Circle cx={8} cy={8} r={7.2} fill={colors.productPremium} />,
    diesel: <Polygon points="0,8 4,1 12,1 16,8 12,15 4,15" fill={colors.productDiesel} />,
    other: <Rect x={1.5} y={1.5} width={13} height={13} rx={2.5} fill={colors.productOther} />,
  };
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16">
      {shapes[product]}
    </Svg>
  );
}
