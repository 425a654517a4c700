import { EMAIL_CODE_LENGTH } from '@fuel-fleet/domain/auth';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { FieldError } from '../../ui/FieldFrame.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

interface EmailCodeFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

/** Digits that would overflow `previousCode` replace it, so a wrong or partial code need not be erased first. */
function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflow = digits.length > EMAIL_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isOverflow ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + EMAIL_CODE_LENGTH);
}

/** One box per digit, under a single transparent input, so that paste and the system's code autofill work. */
export function EmailCodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: EmailCodeFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code: string = field.value;
  const error = getValidationMessage(t, fieldState.error?.message);

  function changeCode(text: string): void {
    const newCode = parseCodeInput(text, code);
    field.onChange(newCode);
    if (newCode.length === EMAIL_CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <Column gap="xs">
      <View>
        <Row aria-hidden>
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && styles.invalid,
                isFocused && index === code.length && styles.focused,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={t('accounts.fields.emailCode')}
          accessibilityHint={error}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== undefined && (
        <View style={styles.message}>
          <FieldError message={error} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.primary },
  message: { paddingHorizontal: SPACING.xs },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
