import { isOvernight } from '@fuel-fleet/domain/shifts';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/forms/FormFields.tsx';
import { TextButton } from '../../../ui/Button.tsx';
import { EqualColumns } from '../../../ui/layout.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';

interface HoursFieldsProps<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values, unknown, FieldValues>, 'control' | 'setFocus'>;
  title: string;
  startName: Path<Values>;
  endName: Path<Values>;
  onRemove?: () => void;
}

/** The heading, start and end of one shift or template in a list. */
export function HoursFields<Values extends FieldValues>({
  form,
  title,
  startName,
  endName,
  onRemove,
}: HoursFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const start = useWatch({ control: form.control, name: startName });
  const end = useWatch({ control: form.control, name: endName });
  return (
    <>
      <SectionHeader
        title={title}
        action={
          onRemove && (
            <TextButton
              isCompact
              color="danger"
              label={t('schedule.editor.remove')}
              accessibilityLabel={t('schedule.editor.removeLabel', { title })}
              onPress={onRemove}
            />
          )
        }
      />
      <EqualColumns>
        <FormDateField form={form} name={startName} mode="time" label={t('schedule.editor.start')} />
        <FormDateField
          form={form}
          name={endName}
          mode="time"
          label={t('schedule.editor.end')}
          hint={isOvernight({ start, end }) ? t('schedule.editor.endsNextDay') : undefined}
        />
      </EqualColumns>
    </>
  );
}
