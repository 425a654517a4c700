import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/session/session-context.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useLanguageSetting, type LanguagePreference } from '../../i18n/LanguageProvider.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useToast } from '../../ui/Toast.tsx';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'fr'];

export function LanguageSection(): ReactNode {
  const { t, i18n } = useTranslation();
  const showToast = useToast();
  const { syncEngine } = useAccount();
  const { preference, setPreference } = useLanguageSetting();

  function changePreference(value: LanguagePreference): void {
    // `t` is bound to the previous language.
    setPreference(value).catch((error: unknown) => showToast(getErrorMessage(i18n.t, error), 'error'));
    // The server takes the language of pushes and e-mails from the latest pull.
    void syncEngine.synchronize();
  }

  return (
    <>
      <SectionHeader title={t('accounts.settings.language')} />
      <SegmentedControl
        label={t('accounts.settings.language')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`accounts.settings.languages.${value}`) }))}
        value={preference}
        onChange={changePreference}
      />
    </>
  );
}
