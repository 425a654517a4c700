import {
  MAX_REQUEST_REASON_LENGTH,
  pickRequestInput,
  requestKindSchema,
  scheduleRequestInputSchema,
  type ScheduleRequestInput,
} from '@fuel-fleet/domain/schedule-requests';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormDateField, FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useRecords } from '../../data/queries/records.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { RequestGate } from './requests/RequestGate.tsx';
import { OwnDayShifts } from './shifts/OwnDayShifts.tsx';

interface RequestFormProps {
  title: string;
  requestId: string;
  defaultValues: ScheduleRequestInput;
}

function RequestForm({ title, requestId, defaultValues }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const { outbox, userId } = useAccount();
  const colleagueOptions = (useRecords('colleague') ?? [])
    .filter((colleague) => colleague.id !== userId)
    .map((colleague) => ({ value: colleague.id, label: colleague.fullName }));

  const { form, submission } = useSubmittableForm({
    // The server accepts a past date, because a request made offline can arrive after its day.
    schema: scheduleRequestInputSchema.refine(({ date }) => date === '' || date >= today, {
      path: ['date'],
      error: 'REQUEST_DATE_IN_PAST',
    }),
    defaultValues,
    submitValues: (input) => outbox.saveRecord('schedule_request', requestId, input),
    onSuccess() {
      showToast(t('schedule.form.saved'));
      navigation.goBack();
    },
  });
  const [kind, date] = useWatch({ control: form.control, name: ['kind', 'date'] });

  return (
    <FormScreen title={title} submitLabel={t('schedule.form.submit')} submission={submission} worksOffline>
      <SegmentedControl
        label={t('schedule.form.kind')}
        options={requestKindSchema.options.map((value) => ({ value, label: t(`schedule.request.kind.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
      />
      <FormDateField form={form} name="date" mode="date" label={t('schedule.form.date')} minimumValue={today} />
      {kind === 'swap' && (
        <FormSelectField
          form={form}
          name="swapWithId"
          label={t('schedule.form.colleague')}
          options={formatter.sortByName(colleagueOptions, (option) => option.label)}
          emptyMessage={t('schedule.form.noColleagues')}
        />
      )}
      <FormTextField
        form={form}
        name="reason"
        label={t('schedule.request.reason')}
        placeholder={t(`schedule.form.reasonPlaceholder.${kind}`)}
        hint={t('schedule.form.reasonHint')}
        maxLength={MAX_REQUEST_REASON_LENGTH}
        multiline
      />
      {date !== '' && <OwnDayShifts date={date} />}
    </FormScreen>
  );
}

export function NewRequestScreen({ route }: RouteProps<'NewScheduleRequest'>): ReactNode {
  const { t } = useTranslation();
  const [requestId] = useState(() => generateUuid());
  return (
    <RequestForm
      title={t('schedule.form.newTitle')}
      requestId={requestId}
      defaultValues={{ kind: 'day_off', date: route.params.date ?? '', swapWithId: null, reason: '' }}
    />
  );
}

export function EditRequestScreen({ route }: RouteProps<'EditScheduleRequest'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RequestGate
      requestId={route.params.requestId}
      renderScreen={(request) => (
        <RequestForm
          title={t('schedule.form.editTitle')}
          requestId={request.id}
          defaultValues={pickRequestInput(request)}
        />
      )}
    />
  );
}
