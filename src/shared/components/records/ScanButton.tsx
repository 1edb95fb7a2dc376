import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '..';

/** The accessory of a search field. Without `onPress` it opens the Scan screen. */
export function ScanButton({ onPress }: { onPress?: () => void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="outlined"
      icon="qrcode-scan"
      label={t('common.scan')}
      onPress={onPress ?? (() => navigation.navigate('Scan'))}
    />
  );
}
