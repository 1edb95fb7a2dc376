import { type ReactElement, useEffect } from 'react';

import type { FieldBinding } from '../../../shared/components';
import { PhotoCard } from '../../../shared/components/attachments';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectAttachmentsOfParent } from '../../../shared/store/selectors/attachments';

interface Props extends FieldBinding<number> {
  eventId: string;
}

/** The upload queue holds the photos. The form mirrors their count, so that one is a change. */
export function DraftPhotos({ eventId, value, onChange }: Props): ReactElement {
  const photoCount = useAppSelector(state => selectAttachmentsOfParent(state, eventId).length);
  useEffect(() => {
    if (photoCount !== value) {
      onChange(photoCount);
    }
  }, [photoCount, value, onChange]);
  return <PhotoCard isForDraft parentType="event" parentId={eventId} />;
}
