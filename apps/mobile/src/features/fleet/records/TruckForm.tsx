import { truckInputSchema, type TruckRecord } from '@fuel-fleet/domain/fleet';
import { litresInputSchema } from '@fuel-fleet/domain/litres';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { ListCard } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/Icon.tsx';
import { EqualColumns } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RecordFormLayout } from './RecordFormLayout.tsx';
import { useRecordForm } from './use-record-form.ts';

const truckFormSchema = truckInputSchema.extend({ capacityLitres: litresInputSchema });

export function TruckForm({ record }: { record?: TruckRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { form, editor } = useRecordForm({
    type: 'truck',
    record,
    schema: truckFormSchema,
    defaultValues: {
      unitNumber: record?.unitNumber ?? '',
      plate: record?.plate ?? '',
      capacityLitres: formatter.formatNumberInput(record?.capacityLitres),
    },
  });
  return (
    <RecordFormLayout editor={editor}>
      <EqualColumns>
        <FormTextField
          form={form}
          name="unitNumber"
          nextName="plate"
          label={t('fleet.record.unitNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!record}
        />
        <FormTextField
          form={form}
          name="plate"
          nextName="capacityLitres"
          label={t('fleet.record.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </EqualColumns>
      <FormTextField
        form={form}
        name="capacityLitres"
        label={t('fleet.record.capacity')}
        hint={t('fleet.record.capacityHint')}
        inputMode="decimal"
        isFigure
      />
      {record && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={FileText} />}
            title={t('tabs.Documents')}
            subtitle={t('fleet.record.truckDocuments')}
            onPress={() => navigation.navigate('OwnerDocuments', { truckId: record.id })}
          />
        </ListCard>
      )}
    </RecordFormLayout>
  );
}
