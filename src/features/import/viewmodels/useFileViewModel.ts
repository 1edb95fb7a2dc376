import { useState } from 'react';

import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useFileSharing } from '../../../shared/hooks/useFileSharing';
import { t } from '../../../shared/i18n';
import { describeError } from '../../../shared/i18n/errors';
import type { PickedFile } from '../../../shared/platform/PlatformAdapters';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { useSession } from '../../../shared/session/SessionContext';
import { exceedsSizeLimit, MAX_FILE_SIZE_MB } from '../domain/fileSize';
import type { ImportKind, Upload } from '../domain/types';
import { createUpload, downloadTemplate } from '../services/importRequests';

export interface FileViewModel {
  kind: ImportKind;
  setKind: (kind: ImportKind) => void;
  chooseFile: Action;
  shareTemplate: Action;
  /** Set while a file is sent and read. At a `fraction` of 1 the server is reading it. */
  progress: { fileName: string; fraction: number } | null;
  failure: { fileName: string; message: string } | null;
  upload: Upload | null;
  clearUpload: () => void;
}

export function useFileViewModel(): FileViewModel {
  const { api } = useSession();
  const { documentPicker, files } = usePlatform();
  const shareFile = useFileSharing();
  const [kind, setKind] = useState<ImportKind>('objects');
  const [progress, setProgress] = useState<FileViewModel['progress']>(null);
  const [failure, setFailure] = useState<FileViewModel['failure']>(null);
  const [upload, setUpload] = useState<Upload | null>(null);

  async function sendFile(file: PickedFile): Promise<void> {
    const onProgress = (fraction: number): void => setProgress({ fileName: file.name, fraction });
    setFailure(null);
    onProgress(0);
    try {
      setUpload(await createUpload(api, files, { kind, file, onProgress }));
    } catch (error) {
      setFailure({ fileName: file.name, message: describeError(error) });
    } finally {
      setProgress(null);
    }
  }

  const chooseFile = useAction(async () => {
    const file = await documentPicker.chooseDocument('spreadsheet');
    if (!file) {
      return;
    }
    if (exceedsSizeLimit(file)) {
      const message = t('imports.file.tooLarge', { maxSize: MAX_FILE_SIZE_MB });
      return setFailure({ fileName: file.name, message });
    }
    await sendFile(file);
  });

  const shareTemplate = useAction(async () =>
    shareFile(await downloadTemplate(api, kind), {
      name: t(`imports.file.templateNames.${kind}`),
      extension: 'xlsx',
    }),
  );

  return {
    kind,
    setKind,
    chooseFile,
    shareTemplate,
    progress,
    failure,
    upload,
    clearUpload: () => setUpload(null),
  };
}
