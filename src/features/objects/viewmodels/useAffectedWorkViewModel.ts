import { useMemo } from 'react';

import type { MaintenanceObject, Schemas } from '../../../shared/api/types';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useFileSharing } from '../../../shared/hooks/useFileSharing';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { buildTimeline, type TimelineItem } from '../domain/history';
import { downloadAffectedWork, fetchAffectedWorkPage } from '../services/historyRequests';
import { type EntryPages, useEntryPages } from './useEntryPages';

interface AffectedWorkViewModel {
  pages: EntryPages<Schemas['AffectedWorkPage']>;
  timeline: TimelineItem[];
  exportWorkbook: Action;
}

export function useAffectedWorkViewModel({ id, code }: MaintenanceObject): AffectedWorkViewModel {
  const { api } = useSession();
  const shareFile = useFileSharing();
  const pages = useEntryPages(id, fetchAffectedWorkPage);
  const timeline = useMemo(() => buildTimeline(pages.entries), [pages.entries]);
  const exportWorkbook = useAction(async () => {
    const workbook = await downloadAffectedWork(api, id);
    await shareFile(workbook, { name: t('affectedWork.fileName', { code }), extension: 'xlsx' });
  });
  return { pages, timeline, exportWorkbook };
}
