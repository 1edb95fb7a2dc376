import type { ReactElement } from 'react';

import { Row, TextButton, Typography } from '../../../shared/components';
import { BoundTextField, SubmitControls } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BrandedLayout } from '../components/BrandedLayout';
import { ServerAddressRow } from '../components/ServerAddressRow';
import { usePasswordResetForm } from '../viewmodels/usePasswordResetForm';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const form = usePasswordResetForm(route.params.email);
  return (
    <BrandedLayout hasBackButton title={t('auth.resetRequest.title')} footer={<ServerAddressRow />}>
      <Typography color="textSecondary">{t('auth.resetRequest.message')}</Typography>
      <BoundTextField
        form={form}
        name="email"
        kind="email"
        icon="email-outline"
        label={t('auth.email')}
        submitsOnReturn
      />
      <SubmitControls
        form={form}
        submitLabel={t('auth.resetRequest.submit')}
        submitVariant="primary"
      />
      <Row justify="center">
        <TextButton
          label={t('auth.resetRequest.skip')}
          onPress={() =>
            navigation.replace('CodeConfirmation', {
              purpose: 'reset',
              email: form.getValues('email'),
            })
          }
        />
      </Row>
    </BrandedLayout>
  );
}
