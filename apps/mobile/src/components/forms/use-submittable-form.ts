import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { ApiError } from '../../data/api/api-error.ts';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard.ts';

interface SubmittableFormOptions<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  submitValues: (values: Output) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  /** Set to false when leaving loses nothing, as on a sign-in form or a form with a draft. */
  guardsUnsavedChanges?: boolean;
}

export interface Submission {
  submitForm: () => void;
  isSubmitting: boolean;
  submitCount: number;
  /** A failure that no field shows. */
  submitError: unknown;
}

export interface SubmittableForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submission: Submission;
  /** Lets the screen close without asking about unsaved changes, as after the deletion of its record. */
  markSaved: () => void;
}

/** A validated form. A failed submission keeps the values, and the server's field errors appear on their fields. */
export function useSubmittableForm<Values extends FieldValues, Output extends FieldValues, Result>(
  options: SubmittableFormOptions<Values, Output, Result>,
): SubmittableForm<Values, Output> {
  const { schema, defaultValues, submitValues, onSuccess, guardsUnsavedChanges = true } = options;
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const markSaved = useUnsavedChangesGuard(guardsUnsavedChanges && isDirty);
  const [submitError, setSubmitError] = useState<unknown>();
  // `isSubmitting` updates on the next render, which is too late for a double tap.
  const isSubmittingRef = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    const formErrors = fieldErrors.filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, message] of formErrors) {
      form.setError(path as Path<Values>, { message });
    }
    setSubmitError(formErrors.length === 0 ? error : undefined);
  }

  async function submitValidValues(values: Output): Promise<void> {
    try {
      const result = await submitValues(values);
      Keyboard.dismiss();
      markSaved();
      onSuccess?.(result);
    } catch (error) {
      showError(error);
    }
  }

  function submitForm(): void {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(undefined);
    const validateAndSubmit = form.handleSubmit(submitValidValues);
    void validateAndSubmit().finally(() => {
      isSubmittingRef.current = false;
    });
  }

  return { form, submission: { submitForm, isSubmitting, submitCount, submitError }, markSaved };
}
