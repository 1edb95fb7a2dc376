import type { ErrorBody } from '../api/types';
import { t } from '.';

/** "Fault code: This record does not exist or was deleted.", with one line for each field. */
export function formatRejectionReason(error: ErrorBody | null): string {
  const fieldLabels: Partial<Record<string, string>> = t('sync.fieldLabels', {
    returnObjects: true,
  });
  const lines = Object.entries(error?.fields ?? {}).map(([name, messages]) =>
    [fieldLabels[name], messages.join(' ')].filter(Boolean).join(': '),
  );
  return lines.join('\n') || (error?.message ?? t('errors.unknown'));
}
