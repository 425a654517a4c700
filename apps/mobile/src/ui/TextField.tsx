import { useImperativeHandle, useRef, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, type FieldFrameProps } from './FieldFrame.tsx';
import { createStyles, useColors } from './theme.ts';
import { FONT_FAMILIES, TYPOGRAPHY } from './tokens.ts';

export interface TextFieldProps
  extends
    Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'>,
    Pick<FieldFrameProps, 'label' | 'error' | 'hint' | 'isInvalid' | 'trailing'> {
  /** Large bold text, for the number that a form is about. */
  isFigure?: boolean;
  onBlur?: () => void;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  error,
  hint,
  isInvalid,
  trailing,
  isFigure,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
      <FieldFrame
        label={label}
        error={error}
        hint={hint}
        isInvalid={isInvalid}
        isFocused={isFocused}
        trailing={trailing}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={isFigure ? 1.5 : undefined}
          {...inputProps}
          ref={inputRef}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            isFigure && styles.figure,
            inputProps.multiline && styles.multiline,
            inputProps.value === '' && styles.empty,
          ]}
        />
      </FieldFrame>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    minHeight: 26,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.section.fontSize,
    fontFamily: FONT_FAMILIES.medium,
  },
  figure: { minHeight: 28, fontSize: TYPOGRAPHY.figure.fontSize, fontFamily: FONT_FAMILIES.bold },
  // A placeholder takes the input's font, and must not look like an entered value.
  empty: { fontFamily: FONT_FAMILIES.regular },
  multiline: {
    minHeight: 72,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontFamily: FONT_FAMILIES.regular,
    textAlignVertical: 'top',
  },
}));
