import { alertTypeSchema } from '@fuel-fleet/domain/alerts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ALERT_APPEARANCES } from '../../components/alert-appearance.ts';
import { Icon } from '../../ui/Icon.tsx';
import { TilePicker } from '../../ui/TilePicker.tsx';
import { TONE_COLORS } from '../../ui/tokens.ts';
import type { AlertFormHandle } from './alert-form.ts';

export function AlertTypePicker({ form }: { form: AlertFormHandle }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'alertType' });
  const options = alertTypeSchema.options.map((alertType) => {
    const { icon, tone } = ALERT_APPEARANCES[alertType];
    return {
      value: alertType,
      label: t(`alerts.type.${alertType}`),
      mark: <Icon icon={icon} color={TONE_COLORS[tone].foreground} size={22} />,
    };
  });
  return <TilePicker label={t('alerts.editor.type')} options={options} value={field.value} onChange={field.onChange} />;
}
