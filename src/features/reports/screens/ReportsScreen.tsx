import { type ReactElement, useState } from 'react';

import {
  Banner,
  FloatingButton,
  GradientHeader,
  NoResultsState,
  QueryPlaceholder,
  RecordList,
  Screen,
  SearchField,
  Toolbar,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';
import { ReportListRow } from '../components/ReportListRow';
import { TemplateMenu, type TemplateMenuState } from '../components/sheets/TemplateMenu';
import { useReportsViewModel } from '../viewmodels/useReportsViewModel';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { catalogue, catalogueQuery, items, hasTemplates, query, setQuery } = useReportsViewModel();
  const isOnline = useAppSelector(selectIsOnline);
  const [menu, setMenu] = useState<TemplateMenuState | null>(null);
  return (
    <Screen>
      <GradientHeader title={t('reports.title')} subtitle={t('reports.subtitle')} />
      <Toolbar>
        {catalogue && !isOnline && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            title={t('common.needsConnection')}
            message={t('reports.offline')}
          />
        )}
        <SearchField label={t('reports.search')} value={query} onChange={setQuery} />
      </Toolbar>
      <RecordList
        itemShape="row"
        data={items}
        emptyState={<>{catalogue && <NoResultsState onClear={() => setQuery('')} />}</>}
        renderItem={({ item, index }) => (
          <ReportListRow
            item={item}
            isFirst={items[index - 1]?.section !== item.section}
            isLast={items[index + 1]?.section !== item.section}
            onOpenMenu={() => setMenu({ templateId: item.id, sheet: 'actions' })}
          />
        )}
        ListFooterComponent={
          <>
            {!catalogue && (
              <QueryPlaceholder query={catalogueQuery} offlineMessage={t('reports.offline')} />
            )}
            {catalogue && !hasTemplates && query === '' && (
              <Banner icon="content-save-outline" message={t('reports.templates.empty')} />
            )}
          </>
        }
      />
      <FloatingButton
        isLabelVisible
        label={t('reports.newReport')}
        onPress={() => navigation.navigate('ReportBuilder', {})}
      />
      <TemplateMenu menu={menu} onChange={setMenu} />
    </Screen>
  );
}
