import type { ReactElement } from 'react';

import { Typography } from '../../../shared/components';
import { BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useVoidEventForm, type VoidEventParams } from '../viewmodels/useVoidEventForm';

export function VoidEventSheet(params: VoidEventParams): ReactElement {
  const form = useVoidEventForm(params);
  return (
    <FormSheet
      form={form}
      title={t('events.voiding.title')}
      offlineBehaviour="queued"
      submitLabel={t('events.voiding.submit')}
      submitVariant="destructive"
      onClose={params.onClose}
    >
      <Typography color="textSecondary">{t('events.voiding.explanation')}</Typography>
      <BoundTextField form={form} name="reason" multiline label={t('events.voiding.reason')} />
    </FormSheet>
  );
}
