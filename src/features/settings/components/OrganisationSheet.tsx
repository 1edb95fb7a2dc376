import type { ReactElement } from 'react';

import type { Organisation } from '../../../shared/api/types';
import { TimeZoneField } from '../../../shared/components/records/TimeZoneField';
import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useOrganisationForm } from '../viewmodels/useOrganisationForm';

interface Props {
  organisation: Organisation;
  onClose: () => void;
}

export function OrganisationSheet({ organisation, onClose }: Props): ReactElement {
  const form = useOrganisationForm(organisation, onClose);
  return (
    <FormSheet
      form={form}
      title={t('settings.sections.organisation')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <BoundTextField
        form={form}
        name="name"
        icon="domain"
        autoCapitalize="words"
        label={t('auth.setup.name')}
      />
      <BoundField form={form} name="timeZone" render={field => <TimeZoneField {...field} />} />
    </FormSheet>
  );
}
