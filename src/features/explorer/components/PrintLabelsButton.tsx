import { type ReactElement, useState } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import { Button, IconButton } from '../../../shared/components';
import { LabelSheet } from '../../../shared/components/records/LabelSheet';
import { t } from '../../../shared/i18n';

interface Props {
  objects: readonly MaintenanceObject[];
  isIconOnly?: boolean;
}

export function PrintLabelsButton({ objects, isIconOnly = false }: Props): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (objects.length === 0) {
    return null;
  }
  const buttonProps = {
    icon: 'printer-outline',
    label: t('explorer.selection.labels', { count: objects.length }),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isIconOnly ? <IconButton color="info" {...buttonProps} /> : <Button variant="secondary" {...buttonProps} />}
      {isOpen && <LabelSheet objectIds={objects.map(({ id }) => id)} onClose={() => setIsOpen(false)} />}
    </>
  );
}
