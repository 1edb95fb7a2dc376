import { useEffect, useState } from 'react';

import type { AttachmentItem } from '../../domain/attachments';
import { useSession } from '../../session/SessionContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/session';
import { type FileVariant, loadAttachmentUri } from '../../uploads/attachmentRequests';

/** Both fields are undefined while the file loads. */
interface LoadResult {
  uri?: string;
  error?: Error;
}

/** Loads again when the connection changes. Key the calling component by the item's id. */
export function useAttachmentUri(
  { id, kind }: AttachmentItem,
  variant: FileVariant,
): LoadResult & { reload: () => void } {
  const session = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  // The file changes its directory when it leaves the upload queue.
  const isQueued = useAppSelector(state => state.uploads.some(upload => upload.id === id));
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<LoadResult>({});

  useEffect(() => {
    let isCurrent = true;
    loadAttachmentUri(session, { id, kind }, variant).then(
      uri => isCurrent && setResult({ uri }),
      (error: Error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, id, kind, variant, isOnline, isQueued, reloadCount]);

  function reload(): void {
    setResult({});
    setReloadCount(count => count + 1);
  }

  return { ...result, reload };
}
