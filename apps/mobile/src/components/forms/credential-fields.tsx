import { MIN_PASSWORD_LENGTH } from '@fuel-fleet/domain/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton.tsx';
import type { TextFieldProps } from '../../ui/TextField.tsx';

export function useEmailFieldProps(): TextFieldProps {
  const { t } = useTranslation();
  return {
    label: t('accounts.fields.email'),
    inputMode: 'email',
    autoComplete: 'email',
    // iOS saves and fills a password together with the field of this type.
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
    // An input does not wrap, so larger text would hide most of the address.
    maxFontSizeMultiplier: 1.4,
  };
}

/** The password is the last field of each form, so its return key calls `submitForm`. */
export function usePasswordFieldProps(
  autoComplete: 'current-password' | 'new-password',
  submitForm: () => void,
): TextFieldProps {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const isNewPassword = autoComplete === 'new-password';
  return {
    label: t('accounts.fields.password'),
    hint: isNewPassword ? t('accounts.fields.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined,
    secureTextEntry: !isVisible,
    autoComplete,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'done',
    onSubmitEditing: submitForm,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={t(isVisible ? 'accounts.fields.hidePassword' : 'accounts.fields.showPassword')}
        color="textSecondary"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
