import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Row } from './layout.tsx';
import { createStyles, useColors } from './theme.ts';
import { FONT_FAMILIES, RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from './tokens.ts';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.box}>
      <Icon icon={Search} />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontFamily: FONT_FAMILIES.regular,
  },
}));
