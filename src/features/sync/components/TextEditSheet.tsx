import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  BoundTextField,
  FormSheet,
  longTextRule,
  optionalLongTextRule,
  useSubmitForm,
} from '../../../shared/forms';
import { t } from '../../../shared/i18n';

interface Props {
  label: string;
  text: string;
  isOptional?: boolean;
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}

export function TextEditSheet({
  label,
  text,
  isOptional = false,
  onSave,
  onClose,
}: Props): ReactElement {
  const form = useSubmitForm({
    schema: z.object({ text: isOptional ? optionalLongTextRule : longTextRule }),
    defaultValues: { text },
    save: values => onSave(values.text),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('sync.rejection.editTitle')}
      offlineBehaviour="queued"
      submitLabel={t('sync.rejection.resend')}
      onClose={onClose}
    >
      <BoundTextField form={form} name="text" multiline label={label} />
    </FormSheet>
  );
}
