import { useEffect, useState } from 'react';

import { useAttachmentActions } from '../../../shared/components/attachments';
import type { AttachmentItem } from '../../../shared/domain/attachments';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectAttachmentsOfParent } from '../../../shared/store/selectors/attachments';
import type { IndexStep } from './useZoomGesture';

interface PhotoViewerViewModel {
  photo: AttachmentItem;
  photoIndex: number;
  photoCount: number;
  /** Wraps around at both ends. */
  showAdjacentPhoto: (step: IndexStep) => void;
  /** Null if the user may not remove the photo. */
  confirmRemoval: (() => void) | null;
}

/** Closes the viewer and returns null once the shown photo is removed, on any device. */
export function usePhotoViewerViewModel(
  params: RouteParams['PhotoViewer'],
): PhotoViewerViewModel | null {
  const navigation = useAppNavigation();
  const { canRemove, confirmRemoval } = useAttachmentActions(params.isReadOnly);
  const items = useAppSelector(state => selectAttachmentsOfParent(state, params.parentId));
  const [photoId, setPhotoId] = useState(params.photoId);
  const photos = items.filter(item => item.kind === 'photo');
  const photoIndex = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[photoIndex];
  const isRemoved = photo === undefined;

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  if (isRemoved) {
    return null;
  }
  return {
    photo,
    photoIndex,
    photoCount: photos.length,
    showAdjacentPhoto: step =>
      setPhotoId((photos.at((photoIndex + step) % photos.length) ?? photo).id),
    confirmRemoval: canRemove(photo) ? () => confirmRemoval.run(photo) : null,
  };
}
