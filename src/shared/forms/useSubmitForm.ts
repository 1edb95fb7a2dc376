import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '../api/ApiError';
import { useToast } from '../components';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { describeError } from '../i18n/errors';

interface SubmitFormConfig<Input extends FieldValues, Output, Result> {
  /** Name its fields as the API does, so that the server's messages appear beside them. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  save: (values: Output) => Promise<Result>;
  /** Shown as a toast after `save` succeeded. */
  successMessage?: string;
  /** Runs after `save` succeeded, if the form is still shown. Leaving then asks no question. */
  onSaved?: (result: Result) => void;
}

/** What a form's frame needs to know, whatever the form's fields are. */
export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  errorMessage: string | undefined;
}

export type SubmitForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> &
  Submission;

export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = SubmitForm<
  z.input<Schema>,
  z.output<Schema>
>;

export function useSubmitForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  save,
  successMessage,
  onSaved,
}: SubmitFormConfig<Input, Output, Result>): SubmitForm<Input, Output> {
  const showToast = useToast();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty } = form.formState;
  const [success, setSuccess] = useState<{ result: Result } | null>(null);

  const reportSuccess = useEffectEvent((result: Result) => {
    if (successMessage) {
      showToast(successMessage);
    }
    onSaved?.(result);
  });
  useEffect(() => {
    if (success) {
      reportSuccess(success.result);
    }
  }, [success]);

  function showSaveError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
    const visibleErrors = fieldErrors.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, [message]] of visibleErrors) {
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    }
    if (visibleErrors.length === 0) {
      form.setError('root', { message: describeError(error) });
    }
  }

  const submission = useAction(async () => {
    // The form stays tappable while its screen or sheet slides away.
    if (!success) {
      await form.handleSubmit(values =>
        save(values).then(result => setSuccess({ result }), showSaveError),
      )();
    }
  });

  const fieldErrorMessage = Object.keys(errors).length > 0 ? t('forms.checkFields') : undefined;
  return {
    ...form,
    submit: submission.run,
    isSubmitting: submission.isPending,
    hasUnsavedChanges: isDirty && !success,
    errorMessage: errors.root?.message ?? fieldErrorMessage,
  };
}
