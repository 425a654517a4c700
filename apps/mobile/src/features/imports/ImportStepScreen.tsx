import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

export const IMPORT_STEP_COUNT = 3;

interface ImportStepScreenProps {
  title: string;
  stepNumber: number;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportStepScreen({ title, stepNumber, footer, children }: ImportStepScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = (
    <Row gap="xs" accessible aria-label={t('imports.step', { number: stepNumber, total: IMPORT_STEP_COUNT })}>
      {Array.from({ length: IMPORT_STEP_COUNT }, (_, index) => (
        <View key={index} style={[styles.step, index < stepNumber && styles.reachedStep]} />
      ))}
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} toolbar={progress} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  step: { flex: 1, height: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
