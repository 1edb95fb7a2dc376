import type { ReactElement } from 'react';

import { Sheet } from '../../../shared/components';
import { BoundTextField, SubmitControls } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useServerAddressForm } from '../viewmodels/useServerAddressForm';

export function ServerAddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useServerAddressForm(onClose);
  return (
    <Sheet
      title={t('auth.server.title')}
      onClose={onClose}
      footer={<SubmitControls form={form} submitLabel={t('common.save')} />}
    >
      <BoundTextField
        form={form}
        name="serverUrl"
        kind="url"
        icon="server-network-outline"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        placeholder={t('auth.server.placeholder')}
        submitsOnReturn
      />
    </Sheet>
  );
}
