import { useState } from 'react';

import { useAction } from '../../../shared/hooks/useAction';
import { useFileSharing } from '../../../shared/hooks/useFileSharing';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import type { ExportFormat, NamedDefinition } from '../domain/types';
import { downloadReport } from '../services/reportRequests';

export interface ExportProgress {
  format: ExportFormat;
  /** The downloaded share from 0 to 1. Undefined while the server writes the file. */
  fraction?: number;
}

interface ReportExport {
  startExport: (format: ExportFormat) => void;
  progress: ExportProgress | null;
}

export function useReportExport(definition: NamedDefinition): ReportExport {
  const { api } = useSession();
  const shareFile = useFileSharing();
  const today = useAppSelector(selectToday);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const exportAction = useAction(async (format: ExportFormat) => {
    setProgress({ format });
    const file = await downloadReport(api, definition, format, fraction =>
      setProgress({ format, fraction }),
    );
    await shareFile(file, { name: definition.name, suffix: ` ${today}`, extension: format });
  });
  return { startExport: exportAction.run, progress: exportAction.isPending ? progress : null };
}
