import type { ReactElement } from 'react';

import { Icon, Row, TextButton, Typography } from '../../../shared/components';
import { formatServerAddress } from '../../../shared/domain/serverAddress';
import { t } from '../../../shared/i18n';
import { useDeviceSettings } from '../../../shared/settings/deviceSettings';

export function ServerAddressRow({ onEdit }: { onEdit?: () => void }): ReactElement {
  const { serverUrl } = useDeviceSettings().settings;
  return (
    <Row wrap justify="center">
      <Icon name="server-network-outline" size={16} />
      <Typography variant="caption" color="textSecondary">
        {formatServerAddress(serverUrl) || t('auth.server.missing')}
      </Typography>
      {onEdit && <TextButton label={t('auth.server.change')} onPress={onEdit} />}
    </Row>
  );
}
