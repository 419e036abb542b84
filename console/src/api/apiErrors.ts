import { notifications } from '@mantine/notifications';
import type { FieldError, Problem } from '@rondel/api-client';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

export function getProblem(error: unknown): Problem | null {
  const body = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : null;
}

function describeFieldError({ code }: FieldError): string {
  const messages: Record<string, string> = t('common.fieldErrors', { returnObjects: true });
  return messages[code] ?? t('common.fieldErrors.invalid');
}

export function describeError(error: unknown): string {
  const problem = getProblem(error);
  if (!problem) {
    return t('common.errors.unreachable');
  }
  const messages: Record<string, string> = t('common.errors', { returnObjects: true });
  const [fieldError] = problem.errors ?? [];
  return (
    messages[problem.code] ??
    (fieldError ? describeFieldError(fieldError) : t('common.errors.internal_error'))
  );
}

/** Returns a message for each request field that the server refused, for `form.setErrors`. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = getProblem(error)?.errors?.filter(({ field }) => field !== '') ?? [];
  return Object.fromEntries(
    fieldErrors.map(fieldError => [fieldError.field, describeFieldError(fieldError)]),
  );
}

export function showErrorToast(error: unknown): void {
  notifications.show({ color: 'danger', message: describeError(error), autoClose: 8000 });
}

export function showSuccessToast(message: string): void {
  notifications.show({ color: 'success', message });
}

interface FormWithErrors {
  getValues: () => object;
  setErrors: (errors: Record<string, string>) => void;
}

/** Puts the server's errors on the fields of `form`, or in a toast when none names one of its fields. */
export function showFormErrors(form: FormWithErrors, error: unknown): void {
  const errors = getFieldErrors(error);
  form.setErrors(errors);
  if (!Object.keys(errors).some(field => field in form.getValues())) {
    showErrorToast(error);
  }
}
