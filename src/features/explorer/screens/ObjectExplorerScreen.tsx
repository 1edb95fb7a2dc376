import { Fragment, type ReactElement, useState } from 'react';

import {
  OfflineBanner,
  type Option,
  Screen,
  SearchField,
  SegmentedControl,
  Toolbar,
} from '../../../shared/components';
import { ScanButton } from '../../../shared/components/records/ScanButton';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { useLocalValue } from '../../../shared/hooks/useLocalValue';
import { t } from '../../../shared/i18n';
import type { LocalValueDefinition } from '../../../shared/store/localValues';
import { ExplorerHeader } from '../components/ExplorerHeader';
import { NavigatorView } from '../components/navigator/NavigatorView';
import { ObjectIconsView } from '../components/ObjectIconsView';
import { ObjectListView } from '../components/ObjectListView';
import { ObjectTreeView } from '../components/ObjectTreeView';
import { SelectionSummary } from '../components/SelectionSummary';
import { useSelectionViewModel } from '../viewmodels/useSelectionViewModel';

type ViewName = 'tree' | 'navigator' | 'list' | 'icons';

const VIEW_NAME: LocalValueDefinition<ViewName> = { name: 'explorerView', defaultValue: 'tree' };

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'tree', label: t('explorer.views.tree'), icon: 'file-tree-outline' },
  { value: 'navigator', label: t('explorer.views.navigator'), icon: 'floor-plan' },
  { value: 'list', label: t('explorer.views.list'), icon: 'format-list-bulleted' },
  { value: 'icons', label: t('explorer.views.icons'), icon: 'view-grid-outline' },
];
const TEXT_ONLY_VIEW_OPTIONS = VIEW_OPTIONS.map(({ value, label }) => ({ value, label }));

export function ObjectExplorerScreen(): ReactElement {
  const selection = useSelectionViewModel();
  const { filter, sort, matches, totalCount, changeFilter } = selection;
  const isNarrowWindow = useIsNarrowWindow();
  const [viewName, setViewName] = useLocalValue(VIEW_NAME);
  const [navigatorParentId, setNavigatorParentId] = useState<string | null>(null);
  // Without matches, every tab shows the loading, empty or no-results state of the list.
  const contentName = matches.length > 0 ? viewName : 'list';
  return (
    <Screen>
      <ExplorerHeader selection={selection}>
        <SegmentedControl
          variant="header"
          options={isNarrowWindow ? TEXT_ONLY_VIEW_OPTIONS : VIEW_OPTIONS}
          value={viewName}
          onChange={setViewName}
        />
      </ExplorerHeader>
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        {totalCount > 0 && viewName !== 'navigator' && (
          <SearchField
            label={t('records.objectSearch')}
            value={filter.text}
            onChange={text => changeFilter({ text })}
            accessory={<ScanButton />}
          />
        )}
        {selection.isFiltered && <SelectionSummary selection={selection} />}
      </Toolbar>
      {/* A new key resets the scroll position, which brings the first matches into view. */}
      <Fragment key={JSON.stringify([filter, sort])}>
        {contentName === 'tree' && <ObjectTreeView selection={selection} />}
        {contentName === 'navigator' && (
          <NavigatorView
            selection={selection}
            parentId={navigatorParentId}
            onParentChange={setNavigatorParentId}
          />
        )}
        {contentName === 'list' && <ObjectListView selection={selection} />}
        {contentName === 'icons' && <ObjectIconsView selection={selection} />}
      </Fragment>
    </Screen>
  );
}
