import { addMilliseconds, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField.tsx';
import { useNow } from '../../data/queries/current-time.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import type { AlertFormHandle } from './alert-form.ts';

const PRESET_HOURS = [2, 4, 8, 24, 72, 168];

interface AlertExpiryFieldProps {
  form: AlertFormHandle;
  /** The preset from which the form's initial `expiresAt` was computed. */
  initialPresetHours?: number;
}

export function AlertExpiryField({ form, initialPresetHours }: AlertExpiryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useAccount();
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'expiresAt' });
  const [presetHours, setPresetHours] = useState(initialPresetHours);

  function selectPreset(hours: number): void {
    setPresetHours(hours);
    field.onChange(addMilliseconds(clock.getNow(), hours * HOUR_MS));
  }

  function selectCustomTime(expiresAt: string): void {
    setPresetHours(undefined);
    field.onChange(expiresAt);
  }

  return (
    <>
      <SectionHeader title={t('alerts.editor.duration')} />
      <Row canWrap>
        {PRESET_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={
              hours < 24 ? t('alerts.editor.hours', { count: hours }) : t('alerts.editor.days', { count: hours / 24 })
            }
            isSelected={hours === presetHours}
            onPress={() => selectPreset(hours)}
          />
        ))}
      </Row>
      <DateField
        label={t('alerts.editor.expiresAt')}
        mode="datetime"
        value={field.value}
        minimumValue={now}
        error={getValidationMessage(t, fieldState.error?.message)}
        onChange={selectCustomTime}
      />
    </>
  );
}
