import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS } from './tokens.ts';

function getInitials(fullName: string): string {
  const initials = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ fullName, size = 44 }: { fullName: string; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {getInitials(fullName)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
}));
