import { z } from 'zod';

import type { RowOf } from '../../../shared/api/types';
import {
  type FormOf,
  nameRule,
  omitUnchangedValues,
  optionalLongTextRule,
  useSubmitForm,
} from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { createPrinter, updatePrinter } from '../services/presetRequests';

const printerSchema = z.object({ name: nameRule, description: optionalLongTextRule });

/** Edits `printer`, or adds a printer without it. */
export function usePrinterForm(
  printer: RowOf<'printers'> | undefined,
  onSaved: () => void,
): FormOf<typeof printerSchema> {
  const session = useSession();
  const addPrinter = useRecordCreation(createPrinter, updatePrinter);
  return useSubmitForm({
    schema: printerSchema,
    defaultValues: { name: printer?.name ?? '', description: printer?.description ?? '' },
    save: values =>
      printer
        ? updatePrinter(session, printer.id, omitUnchangedValues(values, printer))
        : addPrinter(values),
    successMessage: t('presets.printers.saved'),
    onSaved,
  });
}
