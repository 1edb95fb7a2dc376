import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Sheet } from '..';
import { ObjectScanner } from './ObjectScanner';
import type { ObjectScannerProps } from './useObjectScanner';

export function ScannerSheet({
  onClose,
  ...scannerProps
}: ObjectScannerProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet isFullHeight title={t('scan.title')} onClose={onClose}>
      <ObjectScanner {...scannerProps} />
    </Sheet>
  );
}
