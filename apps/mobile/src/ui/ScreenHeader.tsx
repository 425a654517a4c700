import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './Button.tsx';
import { IconButton } from './IconButton.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useIsCompactLayout, useIsNarrowLayout } from './theme.ts';
import { PRIMARY_ACTION_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from './tokens.ts';

interface ScreenHeaderProps {
  title: string;
  /** Shows "Cancel" in place of the back arrow. */
  isForm?: boolean;
  /** An `IconButton` or `TextButton`. */
  action?: ReactNode;
}

function BackButton({ isForm }: { isForm: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const label = t(isForm ? 'common.cancel' : 'common.back');
  if (isForm && !isNarrowLayout) {
    return <TextButton label={label} onPress={() => navigation.goBack()} />;
  }
  return (
    <View style={styles.backIcon}>
      <IconButton icon={isForm ? X : ChevronLeft} label={label} onPress={() => navigation.goBack()} />
    </View>
  );
}

/** The header of a screen that is pushed on the stack. */
export function ScreenHeader({ title, isForm = false, action }: ScreenHeaderProps): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  const isNarrowLayout = useIsNarrowLayout();
  // A long title moves off centre into a side's unused width before it wraps.
  const backStyle = !isCompactLayout && [styles.centeringSide, isNarrowLayout ? styles.iconSide : styles.buttonSide];
  const actionStyle = !isCompactLayout && [styles.centeringSide, Boolean(action) && styles.buttonSide];
  return (
    <Row gap={isCompactLayout ? 'xs' : 'sm'} style={styles.header}>
      <Row style={backStyle}>
        <BackButton isForm={isForm} />
      </Row>
      <Text
        variant="section"
        role="heading"
        align={isCompactLayout ? undefined : 'center'}
        isFlexible={isCompactLayout}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <Row justify="flex-end" gap="none" style={actionStyle}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: PRIMARY_ACTION_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  centeringSide: { flexGrow: 1, flexBasis: 0 },
  buttonSide: { minWidth: 64 },
  iconSide: { minWidth: TOUCH_TARGET_SIZE - SPACING.md },
  title: { flexShrink: 1 },
  backIcon: { marginLeft: -SPACING.md },
});
