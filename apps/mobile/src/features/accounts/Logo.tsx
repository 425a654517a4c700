import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme.ts';
import { LOGO_SHAPE } from './logo-shape.ts';

export function Logo({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SHAPE.size} ${LOGO_SHAPE.size}`}>
        <Rect width={LOGO_SHAPE.size} height={LOGO_SHAPE.size} rx={LOGO_SHAPE.cornerRadius} fill={colors.accent} />
        <Path d={LOGO_SHAPE.dropPath} fill={colors.hero} />
        <Path d={LOGO_SHAPE.centreLinePath} stroke={colors.accent} strokeWidth={LOGO_SHAPE.centreLineWidth} />
      </Svg>
    </View>
  );
}
