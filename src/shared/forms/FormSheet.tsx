import type { ReactElement } from 'react';

import { OfflineBanner, type OfflineBehaviour, Sheet, type SheetProps } from '../components';
import { SubmitControls, type SubmitControlsProps } from './SubmitControls';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface Props
  extends SubmitControlsProps, Pick<SheetProps, 'title' | 'onClose' | 'accessory' | 'children'> {
  offlineBehaviour?: OfflineBehaviour;
}

export function FormSheet({
  title,
  onClose,
  accessory,
  offlineBehaviour = 'unavailable',
  children,
  ...submitProps
}: Props): ReactElement {
  const confirmDiscard = useDiscardConfirmation();
  const { hasUnsavedChanges } = submitProps.form;
  return (
    <Sheet
      title={title}
      accessory={accessory}
      isLocked={hasUnsavedChanges}
      onClose={hasUnsavedChanges ? () => confirmDiscard(onClose) : onClose}
      footer={<SubmitControls {...submitProps} />}
    >
      <OfflineBanner behaviour={offlineBehaviour} />
      {children}
    </Sheet>
  );
}
