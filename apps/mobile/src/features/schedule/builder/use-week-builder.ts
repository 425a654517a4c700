import { addDays, addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { listCopiedShifts } from '@fuel-fleet/domain/schedule-copy';
import { listScheduleWarnings, type ScheduleWarning, type WarningContext } from '@fuel-fleet/domain/schedule-warnings';
import {
  applyShiftEdits,
  invertShiftEdits,
  type DriverDay,
  type Shift,
  type ShiftEdit,
  type ShiftHours,
} from '@fuel-fleet/domain/shifts';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { getErrorCode } from '../../../data/api/api-error.ts';
import { useIsReadOnly, useToday } from '../../../data/queries/current-time.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useSyncStatus } from '../../../data/queries/sync-status.ts';
import { useSubjectValue } from '../../../data/queries/use-observable.ts';
import { getErrorMessage } from '../../../i18n/error-messages.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { useConfirm } from '../../../ui/ConfirmDialog.tsx';
import { useToast } from '../../../ui/Toast.tsx';
import { useShiftEditQueue } from '../ShiftEditQueueProvider.tsx';
import { findTemplateEdit } from './template-edit.ts';
import { useScheduleContext } from './use-schedule-context.ts';

/** `shifts` also covers the previous week. Both lists include the unsaved edits. */
export interface WeekSchedule extends WarningContext {
  weekShifts: Shift[];
  warnings: ScheduleWarning[];
}

export interface WeekBuilder {
  weekStart: LocalDate;
  /** Undefined while reading. */
  schedule: WeekSchedule | undefined;
  /** Zero while offline, when edits wait instead. */
  failedEditCount: number;
  canUndo: boolean;
  selectWeek: (weekStart: LocalDate) => void;
  applyTemplate: (day: DriverDay, template: ShiftHours) => void;
  copyLastWeek: () => void;
  undoEdit: () => void;
  /** Resolves to whether the edits are saved, and shows the error if they are not. Refused edits can then be discarded. */
  saveEdits: () => Promise<boolean>;
  openEditor: (day: DriverDay) => Promise<void>;
}

function buildWeekSchedule(weekStart: LocalDate, savedContext: WarningContext, edits: ShiftEdit[]): WeekSchedule {
  const weekEnd = addDays(weekStart, 6);
  const context = { ...savedContext, shifts: applyShiftEdits(savedContext.shifts, edits) };
  const weekShifts = context.shifts.filter((shift) => shift.date >= weekStart && shift.date <= weekEnd);
  return { ...context, weekShifts, warnings: listScheduleWarnings(weekShifts, context) };
}

export function useWeekBuilder(): WeekBuilder {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const { isOffline } = useSyncStatus();
  const isReadOnly = useIsReadOnly();
  const { users, trucks } = useReferenceData();
  const [weekStart, setWeekStart] = useState(getWeekStart(useToday()));
  const [undoStack, setUndoStack] = useState<ShiftEdit[][]>([]);
  const queue = useShiftEditQueue();
  const { edits, error } = useSubjectValue(queue.state);
  const context = useScheduleContext(addWeeks(weekStart, -1), addDays(weekStart, 6));
  const schedule = useMemo(() => context && buildWeekSchedule(weekStart, context, edits), [weekStart, context, edits]);

  const isActive = (ownerId: string): boolean => (users.get(ownerId) ?? trucks.get(ownerId))?.active === true;
  // Reads the queue, not `schedule`, because a second tap can arrive before the next render.
  const listCurrentShifts = (): Shift[] => applyShiftEdits(context?.shifts ?? [], queue.state.value.edits);

  /** Returns whether the edits were queued. */
  function addUndoableEdits(addedEdits: ShiftEdit[]): boolean {
    if (isReadOnly) {
      showToast(t('errors.SUBSCRIPTION_REQUIRED'), 'error');
      return false;
    }
    const inverseEdits = invertShiftEdits(listCurrentShifts(), addedEdits);
    setUndoStack((stack) => [...stack, inverseEdits]);
    queue.addEdits(addedEdits);
    return true;
  }

  async function showSaveError(saveError: unknown): Promise<void> {
    const message = getErrorMessage(t, saveError);
    if (getErrorCode(saveError) === 'NETWORK_UNAVAILABLE') {
      showToast(message, 'error');
      return;
    }
    const shouldDiscard = await requestConfirmation({
      title: t('schedule.builder.discardTitle', { count: queue.state.value.edits.length }),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      setUndoStack([]);
      await queue.removeEdits(() => true);
    }
  }

  async function saveEdits(): Promise<boolean> {
    const isSaved = await queue.flushEdits();
    if (!isSaved) {
      await showSaveError(queue.state.value.error);
    }
    return isSaved;
  }

  async function openEditor({ driverId, date }: DriverDay): Promise<void> {
    // A queued or undone edit would overwrite what the editor saves.
    if (await saveEdits()) {
      setUndoStack([]);
      navigation.navigate('ShiftEditor', { driverId, date });
    }
  }

  return {
    weekStart,
    schedule,
    failedEditCount: error === null || isOffline ? 0 : edits.length,
    canUndo: undoStack.length > 0,
    saveEdits,
    openEditor,
    selectWeek(selectedWeekStart) {
      setWeekStart(selectedWeekStart);
      setUndoStack([]);
    },
    applyTemplate(day, template) {
      const edit = findTemplateEdit(listCurrentShifts(), day, template, isActive);
      if (edit === undefined) {
        void openEditor(day);
      } else {
        addUndoableEdits([edit]);
      }
    },
    copyLastWeek() {
      const shifts =
        schedule === undefined
          ? []
          : listCopiedShifts(weekStart, { ...schedule, shifts: listCurrentShifts(), isActive });
      if (shifts.length === 0) {
        showToast(t('schedule.builder.nothingToCopy'), 'error');
      } else if (addUndoableEdits(shifts.map((shift) => ({ id: generateUuid(), shift })))) {
        showToast(t('schedule.builder.copied', { count: shifts.length }));
      }
    },
    undoEdit() {
      queue.addEdits(undoStack.at(-1) ?? []);
      setUndoStack(undoStack.slice(0, -1));
    },
  };
}
