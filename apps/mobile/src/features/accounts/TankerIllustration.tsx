import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme.ts';

const WIDTH = 390;
const HEIGHT = 134;
const HATCH_POSITIONS = [40, 110, 180];
const AXLE_POSITIONS = [34, 70, 196, 232, 330];

export function TankerIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {/* Hatches, exhaust stack, chassis and road */}
        <G fill={colors.heroMuted} opacity={0.7}>
          {HATCH_POSITIONS.map((x) => (
            <Rect key={x} x={x} y={10} width={26} height={10} rx={2} />
          ))}
          <Rect x={256} y={2} width={5} height={86} rx={2} />
          <Rect y={84} width={356} height={10} />
          <Rect y={112} width={WIDTH} height={2} />
        </G>
        <Path d="M12 131H390" stroke={colors.heroRaised} strokeWidth={3} strokeDasharray="34 26" />

        {/* Tank, compartment seams and stripe */}
        <Path d="M0 16H217a33 33 0 0 1 0 66H0Z" fill={colors.heroRaised} />
        <Path d="M18 16v66M88 16v66M158 16v66" stroke={colors.hero} strokeWidth={1.5} opacity={0.5} />
        <Rect y={46} width={250} height={5} fill={colors.accent} />

        {/* Cab, window, door handle, headlight and bumper */}
        <Path d="M266 90V26a6 6 0 0 1 6-6h34l16 30 30 5a8 8 0 0 1 7 8v27Z" fill={colors.accent} />
        <Path d="M284 28h18l11 22h-29Z" fill={colors.hero} />
        <Rect x={284} y={57} width={9} height={2.5} rx={1.25} fill={colors.hero} />
        <Path d="M359 65h-4a3 3 0 0 0 0 7h4Z" fill={colors.onHero} />
        <Rect x={350} y={85} width={13} height={9} rx={2.5} fill={colors.onHeroSecondary} />

        {AXLE_POSITIONS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={97} r={13} fill={colors.hero} stroke={colors.onHeroSecondary} strokeWidth={5} />
            <Circle cx={x} cy={97} r={3.5} fill={colors.heroMuted} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
