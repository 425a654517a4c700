import { MAX_SHIFT_TEMPLATES, shiftTemplatesSchema, type ShiftHours } from '@fuel-fleet/domain/shifts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { TextButton } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { HoursFields } from './builder/HoursFields.tsx';
import { useShiftTemplates } from './builder/use-shift-templates.ts';

const NEW_TEMPLATE: ShiftHours = { start: '07:00', end: '19:00' };

function TemplatesForm({ templates }: { templates: ShiftHours[] }): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useCommandForm({
    schema: shiftTemplatesSchema,
    defaultValues: { templates },
    sendCommand: (api, body) => api.sendRequest('PUT', '/shift-templates', { body }),
    successMessage: t('schedule.templates.saved'),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'templates' });

  return (
    <FormScreen title={t('schedule.templates.title')} submitLabel={t('common.save')} submission={submission}>
      <Text color="textSecondary">{t('schedule.templates.explanation')}</Text>
      {fields.map((field, index) => (
        <HoursFields
          key={field.id}
          form={form}
          title={t('schedule.templates.templateNumber', { number: index + 1 })}
          startName={`templates.${index}.start`}
          endName={`templates.${index}.end`}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_SHIFT_TEMPLATES && (
        <TextButton icon={Plus} label={t('schedule.templates.add')} onPress={() => append(NEW_TEMPLATE)} />
      )}
    </FormScreen>
  );
}

export function ShiftTemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const templates = useShiftTemplates();
  if (templates === undefined) {
    return <SkeletonScreen title={t('schedule.templates.title')} isForm />;
  }
  return <TemplatesForm templates={templates} />;
}
