import { type ReactElement, type ReactNode, useState } from 'react';

import { GradientHeader, IconButton } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectOrganisation } from '../../../shared/store/selectors/session';
import { countFilterCriteria } from '../domain/filtering';
import { parseSort } from '../domain/sorting';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { SelectionSheet } from './SelectionSheet';
import { SortSheet } from './SortSheet';

/** "248 objects · by name" or "12 of 248 · by next due" */
function formatSubtitle({ isFiltered, matches, totalCount, sort }: SelectionViewModel): string {
  return joinDetails(
    isFiltered
      ? t('explorer.matchCount', { matchCount: matches.length, totalCount })
      : t('explorer.objectCount', { count: totalCount }),
    t(`explorer.sort.summaries.${parseSort(sort).field}`),
  );
}

interface Props {
  selection: SelectionViewModel;
  children: ReactNode;
}

export function ExplorerHeader({ selection, children }: Props): ReactElement {
  const organisation = useAppSelector(selectOrganisation);
  const [openSheet, setOpenSheet] = useState<'sort' | 'selection' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <GradientHeader
      title={t('explorer.title')}
      subtitle={selection.totalCount > 0 ? formatSubtitle(selection) : organisation?.name}
      actions={
        <>
          <IconButton
            variant="header"
            icon="sort"
            label={t('explorer.sort.title')}
            onPress={() => setOpenSheet('sort')}
          />
          <IconButton
            variant="header"
            icon="filter-variant"
            label={t('explorer.selection.open', { count: countFilterCriteria(selection.filter) })}
            badgeTone={selection.isFiltered ? 'warning' : undefined}
            onPress={() => setOpenSheet('selection')}
          />
        </>
      }
    >
      {children}
      {openSheet === 'sort' && (
        <SortSheet sort={selection.sort} onChange={selection.changeSort} onClose={closeSheet} />
      )}
      {openSheet === 'selection' && <SelectionSheet selection={selection} onClose={closeSheet} />}
    </GradientHeader>
  );
}
