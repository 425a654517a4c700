import { listUniqueValues } from '@fuel-fleet/domain/collections';
import { listScheduleWarnings, type WarningContext } from '@fuel-fleet/domain/schedule-warnings';
import {
  applyShiftEdits,
  buildDriverDayKey,
  listDayShifts,
  type DriverDay,
  type ShiftEdit,
  type ShiftHours,
} from '@fuel-fleet/domain/shifts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ExpiredDocumentsBanner } from '../../components/ExpiredDocumentsBanner.tsx';
import { FormSelectField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { capitalizeFirstLetter } from '../../i18n/formatter.ts';
import type { RouteProps, Routes } from '../../routes/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { TextButton } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { createShiftFormValues, dayFormSchema, listDayEdits, NO_TRUCK, toShiftFormValues } from './builder/day-form.ts';
import { HoursFields } from './builder/HoursFields.tsx';
import { useScheduleContext } from './builder/use-schedule-context.ts';
import { useShiftTemplates } from './builder/use-shift-templates.ts';
import { useTruckOptions } from './builder/use-truck-options.ts';
import { WarningBanners } from './builder/Warnings.tsx';
import { sendRequestAction } from './requests/send-request-action.ts';

function EditWarnings({
  day,
  context,
  edits,
}: {
  day: DriverDay;
  context: WarningContext;
  edits: ShiftEdit[];
}): ReactNode {
  const editedShifts = applyShiftEdits([], edits);
  const warnings = listScheduleWarnings(editedShifts, { ...context, shifts: applyShiftEdits(context.shifts, edits) });
  return (
    <>
      <WarningBanners
        warnings={warnings.filter(({ kind }) => kind !== 'driver_document' && kind !== 'truck_document')}
      />
      {listUniqueValues(editedShifts.map((shift) => shift.truckId)).map((truckId) => (
        <ExpiredDocumentsBanner key={truckId ?? NO_TRUCK} driverId={day.driverId} truckId={truckId} date={day.date} />
      ))}
    </>
  );
}

interface ShiftFormProps {
  params: Routes['ShiftEditor'];
  context: WarningContext;
  defaultHours: ShiftHours;
}

function ShiftForm({ params, context, defaultHours }: ShiftFormProps): ReactNode {
  const { changeRequest, ...day } = params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const driverName = useReferenceData().users.get(day.driverId)?.fullName ?? t('schedule.formerDriver');
  const [initialShifts] = useState(() => listDayShifts(context.shifts, day));
  const [defaultShifts] = useState(() =>
    initialShifts.length > 0 ? initialShifts.map(toShiftFormValues) : [createShiftFormValues(defaultHours)],
  );
  const truckOptions = useTruckOptions(day, context.shifts);

  const { form, submission } = useCommandForm({
    schema: dayFormSchema,
    defaultValues: { shifts: defaultShifts },
    sendCommand(api, { shifts }) {
      const edits = listDayEdits(day, initialShifts, shifts);
      return changeRequest
        ? sendRequestAction(api, changeRequest, 'approve', { edits })
        : api.sendRequest('POST', '/shifts/batch', { body: { edits } });
    },
    successMessage: t(changeRequest ? 'schedule.inbox.approved' : 'schedule.editor.saved'),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'shifts' });
  const formShifts = useWatch({ control: form.control, name: 'shifts' });

  return (
    <FormScreen
      title={t('schedule.editor.title')}
      submitLabel={t(changeRequest ? 'schedule.editor.saveAndApprove' : 'common.save')}
      submission={submission}
    >
      <ListCard>
        <ListRow
          leading={<Avatar fullName={driverName} />}
          title={driverName}
          subtitle={capitalizeFirstLetter(formatter.formatWeekdayAndDate(day.date))}
        />
      </ListCard>
      {changeRequest && (
        <Banner
          tone="info"
          icon={CalendarClock}
          title={t('schedule.editor.requestedChange')}
          message={changeRequest.reason}
        />
      )}
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <HoursFields
            form={form}
            title={t('schedule.editor.shiftNumber', { number: index + 1 })}
            startName={`shifts.${index}.start`}
            endName={`shifts.${index}.end`}
            onRemove={() => remove(index)}
          />
          <FormSelectField
            form={form}
            name={`shifts.${index}.truckId`}
            label={t('schedule.editor.truck')}
            options={truckOptions}
          />
        </Fragment>
      ))}
      {fields.length === 0 && <Banner icon={CalendarOff} title={t('schedule.editor.emptyTitle')} />}
      <EditWarnings day={day} context={context} edits={listDayEdits(day, initialShifts, formShifts)} />
      <TextButton
        icon={Plus}
        label={t('schedule.editor.add')}
        onPress={() => append(createShiftFormValues(defaultHours))}
      />
    </FormScreen>
  );
}

export function ShiftEditorScreen({ route: { params } }: RouteProps<'ShiftEditor'>): ReactNode {
  const { t } = useTranslation();
  const context = useScheduleContext(params.date, params.date);
  const templates = useShiftTemplates();
  if (context === undefined || templates === undefined) {
    return <SkeletonScreen title={t('schedule.editor.title')} isForm />;
  }
  // Navigating to this screen while it is on top changes its parameters without remounting it.
  return <ShiftForm key={buildDriverDayKey(params)} params={params} context={context} defaultHours={templates[0]} />;
}
