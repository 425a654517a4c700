import { languageSchema, LOCALES, type Language } from '@fuel-fleet/domain/language';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../required-context.ts';
import type { DeviceLocale } from '../services/device-locale.ts';
import type { KeyValueStorage } from '../services/key-value-storage.ts';
import { useServices } from '../services/services-context.ts';
import { i18n } from './i18n.ts';

export type LanguagePreference = Language | 'system';

interface LanguageSetting {
  preference: LanguagePreference;
  /** Applies at once. The promise rejects if the preference could not be stored. */
  setPreference: (preference: LanguagePreference) => Promise<void>;
}

const PREFERENCE_KEY = 'language';

const [LanguageSettingContext, useLanguageSetting] = createRequiredContext<LanguageSetting>('LanguageSettingContext');
export { useLanguageSetting };

async function readPreference(preferences: KeyValueStorage): Promise<LanguagePreference> {
  // A storage failure must not keep the recovery screen from rendering.
  const storedValue = await preferences.findValue(PREFERENCE_KEY).catch(() => undefined);
  return languageSchema.safeParse(storedValue).data ?? 'system';
}

/** Synchronous, because both catalogues are bundled. */
function applyPreference(preference: LanguagePreference, deviceLocale: DeviceLocale): void {
  const deviceLanguage = languageSchema.catch('en').parse(deviceLocale.getLanguageTag().split('-')[0]);
  void i18n.changeLanguage(LOCALES[preference === 'system' ? deviceLanguage : preference]);
}

/**
 * Renders its children once the stored preference is applied, so that no text appears in the wrong language. When the
 * phone's language changes, iOS restarts the app and Android recreates its activity, which mounts this again.
 */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { deviceLocale, preferences } = useServices();
  const [preference, setPreference] = useState<LanguagePreference>();

  useEffect(() => {
    void readPreference(preferences).then((storedPreference) => {
      applyPreference(storedPreference, deviceLocale);
      setPreference(storedPreference);
    });
  }, [deviceLocale, preferences]);

  const setting = useMemo(
    (): LanguageSetting | undefined =>
      preference && {
        preference,
        setPreference(value) {
          applyPreference(value, deviceLocale);
          setPreference(value);
          return preferences.setValue(PREFERENCE_KEY, value);
        },
      },
    [deviceLocale, preference, preferences],
  );

  return setting && <LanguageSettingContext value={setting}>{children}</LanguageSettingContext>;
}
