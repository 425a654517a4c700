import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme.ts';

/** A drop of fuel with a road's centre line. */
export function Logo({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.accent} />
        <Path d="M32 10C25 19 16 28 16 38a16 16 0 0 0 32 0c0-10-9-19-16-28Z" fill={colors.hero} />
        <Path d="M32 25v5m0 5v6m0 5v9" stroke={colors.accent} strokeWidth={3.5} />
      </Svg>
    </View>
  );
}
