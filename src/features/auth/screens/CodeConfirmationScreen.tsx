import type { ReactElement } from 'react';

import { Row, TextButton, Typography } from '../../../shared/components';
import { BoundTextField, SubmitControls, useLeaveConfirmation } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BrandedLayout } from '../components/BrandedLayout';
import { ServerAddressRow } from '../components/ServerAddressRow';
import { useCodeConfirmationViewModel } from '../viewmodels/useCodeConfirmationViewModel';

/** Sets a password with an invitation or reset code, and signs in. */
export function CodeConfirmationScreen({ route }: ScreenProps<'CodeConfirmation'>): ReactElement {
  const { purpose, email } = route.params;
  const { form, resendResetCode } = useCodeConfirmationViewModel(email);
  const isInvitation = purpose === 'invitation';
  useLeaveConfirmation(form.hasUnsavedChanges);
  return (
    <BrandedLayout hasBackButton title={t(`auth.${purpose}.title`)} footer={<ServerAddressRow />}>
      <Typography color="textSecondary">{t(`auth.${purpose}.message`)}</Typography>
      <BoundTextField
        form={form}
        name="email"
        nextName="code"
        kind="email"
        icon="email-outline"
        label={t('auth.email')}
      />
      <BoundTextField
        form={form}
        name="code"
        nextName={isInvitation ? 'displayName' : 'password'}
        kind="code"
        autoComplete="one-time-code"
        icon="key-outline"
        label={t(`auth.${purpose}.code`)}
      />
      {isInvitation && (
        <BoundTextField
          form={form}
          name="displayName"
          nextName="password"
          autoCapitalize="words"
          autoComplete="name"
          icon="account-outline"
          label={t('auth.invitation.name')}
        />
      )}
      <BoundTextField
        form={form}
        name="password"
        kind="newPassword"
        icon="lock-outline"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint')}
        submitsOnReturn
      />
      <SubmitControls
        form={form}
        submitLabel={t(`auth.${purpose}.submit`)}
        submitVariant="primary"
      />
      {!isInvitation && (
        <Row justify="center">
          <TextButton label={t('auth.resetRequest.resend')} onPress={resendResetCode.run} />
        </Row>
      )}
    </BrandedLayout>
  );
}
