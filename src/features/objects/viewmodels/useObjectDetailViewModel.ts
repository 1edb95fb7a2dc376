import { useMemo, useState } from 'react';

import type { MaintenanceObject, MaintenancePlan } from '../../../shared/api/types';
import type { SegmentOption } from '../../../shared/components';
import type { ServerQuery } from '../../../shared/hooks/useServerQuery';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectAttachmentsOfParent } from '../../../shared/store/selectors/attachments';
import { buildTimeline, mergeEntries, type TimelineItem } from '../domain/history';
import type { Trend } from '../domain/trends';
import { fetchHistoryPage } from '../services/historyRequests';
import {
  selectChildren,
  selectPlansOfObject,
  selectStoredEntries,
  selectWindowStart,
} from './objectSelectors';
import { type EntryPages, useEntryPages } from './useEntryPages';
import { useTrends } from './useTrends';

const TABS = ['history', 'plans', 'children', 'trends', 'files'] as const;

type DetailTab = (typeof TABS)[number];

export type TabItem =
  | ({ kind: 'history' } & TimelineItem)
  | { kind: 'plan'; id: string; plan: MaintenancePlan }
  | { kind: 'child'; id: string; child: MaintenanceObject }
  | { kind: 'trend'; id: string; trend: Trend };

export interface ObjectDetailViewModel {
  tab: DetailTab;
  setTab: (tab: DetailTab) => void;
  tabOptions: SegmentOption<DetailTab>[];
  items: TabItem[];
  historyPages: EntryPages;
  trendQuery: ServerQuery<unknown>;
}

export function useObjectDetailViewModel(objectId: string): ObjectDetailViewModel {
  const [tab, setTab] = useState<DetailTab>('history');
  const plans = useAppSelector(state => selectPlansOfObject(state, objectId));
  const children = useAppSelector(state => selectChildren(state, objectId));
  const fileCount = useAppSelector(state => selectAttachmentsOfParent(state, objectId).length);
  const storedEntries = useAppSelector(state => selectStoredEntries(state, objectId));
  const windowStart = useAppSelector(selectWindowStart);
  const historyPages = useEntryPages(objectId, fetchHistoryPage);
  const serverEntries = historyPages.entries;
  const { trends, trendQuery } = useTrends(objectId, tab === 'trends');

  const items = useMemo((): TabItem[] => {
    switch (tab) {
      case 'history': {
        const timeline = buildTimeline(mergeEntries(storedEntries, serverEntries, windowStart));
        return timeline.map(item => ({ kind: 'history', ...item }));
      }
      case 'plans':
        return plans.map(plan => ({ kind: 'plan', id: plan.id, plan }));
      case 'children':
        return children.map(child => ({ kind: 'child', id: child.id, child }));
      case 'trends':
        return trends.map(trend => ({ kind: 'trend', id: trend.id, trend }));
      case 'files':
        // The list's footer renders them.
        return [];
    }
  }, [tab, storedEntries, serverEntries, windowStart, plans, children, trends]);

  const itemCounts: Partial<Record<DetailTab, number>> = {
    plans: plans.length,
    children: children.length,
    files: fileCount,
  };
  const tabOptions = TABS.map(value => ({
    value,
    label: t(`objects.tabs.${value}`),
    count: itemCounts[value] === 0 ? undefined : itemCounts[value],
  }));
  return { tab, setTab, tabOptions, items, historyPages, trendQuery };
}
