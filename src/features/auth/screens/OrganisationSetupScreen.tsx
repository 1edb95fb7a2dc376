import type { ReactElement } from 'react';

import { TextButton } from '../../../shared/components';
import { TimeZoneField } from '../../../shared/components/records/TimeZoneField';
import { BoundField, BoundTextField, SubmitControls } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { BrandedLayout } from '../components/BrandedLayout';
import { useOrganisationSetupViewModel } from '../viewmodels/useOrganisationSetupViewModel';

export function OrganisationSetupScreen(): ReactElement {
  const { form, signOut } = useOrganisationSetupViewModel();
  return (
    <BrandedLayout
      title={t('auth.setup.title')}
      footer={<TextButton label={t('auth.setup.switchAccount')} onPress={signOut.run} />}
    >
      <BoundTextField
        form={form}
        name="name"
        icon="domain"
        autoCapitalize="words"
        label={t('auth.setup.name')}
      />
      <BoundField form={form} name="timeZone" render={field => <TimeZoneField {...field} />} />
      <SubmitControls form={form} submitLabel={t('auth.setup.submit')} submitVariant="primary" />
    </BrandedLayout>
  );
}
