import { addMilliseconds, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import type { LoadInput } from '@fuel-fleet/domain/loads';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateDialog } from '../../components/forms/DateDialog.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useNow } from '../../data/queries/current-time.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PickerSheet } from '../../ui/PickerSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import type { LoadFormHandle } from './load-form-schema.ts';
import { useEmptyPickerMessage } from './use-empty-picker-message.ts';

const MAX_RECENT_TRUCKS = 3;

interface TripFieldsProps {
  form: LoadFormHandle;
  recentLoads: LoadInput[];
}

function TruckRow({ form, recentLoads }: TripFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const emptyMessage = useEmptyPickerMessage();
  const { trucks } = useReferenceData();
  const { field, fieldState } = useController({ control: form.control, name: 'truckId' });
  const [isOpen, setIsOpen] = useState(false);
  const options = formatter
    .sortByName(trucks.values(), (truck) => truck.unitNumber)
    .filter((truck) => truck.active || truck.id === field.value)
    .map(({ id, unitNumber, plate, capacityLitres }) => ({
      value: id,
      label: t('common.unit', { unitNumber }),
      detail: joinDetails(plate, formatter.formatLitres(capacityLitres)),
    }));
  const selectedOption = options.find((option) => option.value === field.value);
  return (
    <>
      <ListRow
        icon={Truck}
        title={t('loads.truck')}
        value={selectedOption?.label}
        trailing={selectedOption === undefined && <Text color="primary">{t('common.choose')}</Text>}
        error={getValidationMessage(t, fieldState.error?.message)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('loads.truck')}
          options={options}
          selectedValues={[field.value]}
          recentValues={listUniqueValues(recentLoads.map((load) => load.truckId)).slice(0, MAX_RECENT_TRUCKS)}
          emptyMessage={emptyMessage}
          onSelect={(truckId) => {
            setIsOpen(false);
            field.onChange(truckId);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function LoadedAtRow({ form }: { form: LoadFormHandle }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'loadedAt' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Clock}
        title={t('loads.loadedAt')}
        value={formatter.formatDateTime(field.value)}
        error={getValidationMessage(t, fieldState.error?.message)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          title={t('loads.loadedAt')}
          mode="datetime"
          value={field.value}
          maximumValue={addMilliseconds(now, HOUR_MS)}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The fields whose defaults are usually right: truck, time and notes. */
export function TripFields({ form, recentLoads }: TripFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [hasInitialNotes] = useState(() => form.getValues('notes') !== '');
  const [isNotesVisible, setIsNotesVisible] = useState(hasInitialNotes);
  return (
    <>
      <ListCard>
        <TruckRow form={form} recentLoads={recentLoads} />
        <LoadedAtRow form={form} />
        {!isNotesVisible && (
          <ListRow
            icon={NotebookPen}
            title={t('loads.notes')}
            value={t('common.add')}
            onPress={() => setIsNotesVisible(true)}
          />
        )}
      </ListCard>
      {isNotesVisible && (
        <FormTextField
          form={form}
          name="notes"
          label={t('loads.notes')}
          placeholder={t('loads.form.notesPlaceholder')}
          multiline
          autoFocus={!hasInitialNotes}
        />
      )}
    </>
  );
}
