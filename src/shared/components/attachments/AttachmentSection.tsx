import type { ReactElement } from 'react';

import type { AttachmentParent } from '../../domain/attachments';
import { DocumentCard } from './DocumentCard';
import { PhotoCard } from './PhotoCard';

interface Props extends AttachmentParent {
  isReadOnly?: boolean;
}

/** The photos of a record and, for an object, its documents. */
export function AttachmentSection({ isReadOnly = false, ...parent }: Props): ReactElement {
  return (
    <>
      <PhotoCard {...parent} isReadOnly={isReadOnly} />
      {parent.parentType === 'object' && (
        <DocumentCard objectId={parent.parentId} isReadOnly={isReadOnly} />
      )}
    </>
  );
}
