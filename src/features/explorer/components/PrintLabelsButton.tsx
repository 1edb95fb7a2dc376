import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '../../../shared/components';
import { LabelSheet } from '../../../shared/components/records/LabelSheet';
import { t } from '../../../shared/i18n';
import type { ObjectNode } from '../domain/tree';

interface Props {
  nodes: readonly ObjectNode[];
  isIconOnly?: boolean;
}

export function PrintLabelsButton({ nodes, isIconOnly = false }: Props): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (nodes.length === 0) {
    return null;
  }
  const buttonProps = {
    icon: 'printer-outline',
    label: t('explorer.selection.labels', { count: nodes.length }),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton color="info" {...buttonProps} />
      ) : (
        <Button variant="secondary" {...buttonProps} />
      )}
      {isOpen && (
        <LabelSheet objectIds={nodes.map(({ id }) => id)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
