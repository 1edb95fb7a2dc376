import type { ReactElement } from 'react';

import { Banner, Icon, Row, TextButton, Typography } from '../../../shared/components';
import { formatServerAddress } from '../../../shared/domain/serverAddress';
import { BoundTextField, SubmitControls } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { BrandedLayout } from '../components/BrandedLayout';
import { ServerAddressSheet } from '../components/ServerAddressSheet';
import { useSignInViewModel } from '../viewmodels/useSignInViewModel';

export function SignInScreen(): ReactElement {
  const { form, serverUrl, hasSessionEnded, isServerSheetOpen, setIsServerSheetOpen } =
    useSignInViewModel();
  return (
    <BrandedLayout
      title={t('auth.signIn')}
      footer={
        <Row wrap justify="center">
          <Icon name="server-network-outline" size={16} />
          <Typography variant="caption" color="textSecondary">
            {formatServerAddress(serverUrl) || t('auth.server.missing')}
          </Typography>
          <TextButton label={t('auth.server.change')} onPress={() => setIsServerSheetOpen(true)} />
        </Row>
      }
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
      {isServerSheetOpen && <ServerAddressSheet onClose={() => setIsServerSheetOpen(false)} />}
    </BrandedLayout>
  );
}
