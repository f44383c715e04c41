import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorText } from '../api/apiError';
import { showErrorToast } from '../components/Toast';

function getIssueText(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return t('form.tooLong', { count: Number(issue.maximum) });
  if (issue.code !== 'too_small') return t('form.invalid');
  return issue.minimum === 1
    ? t('form.required')
    : t('form.tooShort', { count: Number(issue.minimum) });
}

/** A form that checks its values with the same contract schema as the server. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: getIssueText }), defaultValues });
}

/** Shows a refusal beside the field that it names, or in a toast if it names none. */
export function showSubmitError<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldName = error instanceof ApiError ? error.details[0]?.field : undefined;
  if (fieldName && fieldName in form.getValues()) {
    form.setError(
      fieldName as Path<Input>,
      { type: 'server', message: getErrorText(error) },
      { shouldFocus: true },
    );
  } else {
    showErrorToast(error);
  }
}
