import type { ReactElement } from 'react';

import { Banner, Row, TextButton } from '../../../shared/components';
import { BoundTextField, SubmitControls } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { BrandedLayout } from '../components/BrandedLayout';
import { ServerAddressRow } from '../components/ServerAddressRow';
import { ServerAddressSheet } from '../components/ServerAddressSheet';
import { useSignInViewModel } from '../viewmodels/useSignInViewModel';

export function SignInScreen(): ReactElement {
  const {
    form,
    hasSessionEnded,
    isServerSheetOpen,
    setIsServerSheetOpen,
    openPasswordReset,
    openInvitation,
  } = useSignInViewModel();
  return (
    <BrandedLayout
      title={t('auth.signIn')}
      footer={<ServerAddressRow onEdit={() => setIsServerSheetOpen(true)} />}
    >
      {hasSessionEnded && <Banner tone="warning" message={t('auth.sessionEnded')} />}
      <BoundTextField
        form={form}
        name="email"
        nextName="password"
        kind="email"
        icon="email-outline"
        label={t('auth.email')}
      />
      <BoundTextField
        form={form}
        name="password"
        kind="password"
        icon="lock-outline"
        label={t('auth.password')}
        submitsOnReturn
      />
      <SubmitControls form={form} submitLabel={t('auth.signIn')} submitVariant="primary" />
      <Row wrap gap="xl" justify="space-between">
        <TextButton label={t('auth.resetRequest.link')} onPress={openPasswordReset} />
        <TextButton label={t('auth.invitation.link')} onPress={openInvitation} />
      </Row>
      {isServerSheetOpen && <ServerAddressSheet onClose={() => setIsServerSheetOpen(false)} />}
    </BrandedLayout>
  );
}
