import { type ReactElement, useState } from 'react';

import type { Code } from '../../../shared/api/types';
import {
  CardSegment,
  EmptyState,
  FloatingButton,
  GradientHeader,
  ListRow,
  NoResultsState,
  OfflineBanner,
  Pill,
  RecordList,
  Screen,
  SearchField,
  SegmentedControl,
  Toolbar,
} from '../../../shared/components';
import { CODE_LISTS } from '../../../shared/components/records/options';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CodeFormSheet } from '../components/CodeFormSheet';
import { useCodeListsViewModel } from '../viewmodels/useCodeListsViewModel';

const LIST_OPTIONS = CODE_LISTS.map(value => ({
  value,
  label: t(`records.codeLists.${value}`),
}));

export function CodeListsScreen({ route }: ScreenProps<'CodeLists'>): ReactElement {
  const { list, setList, query, setQuery, isListEmpty, matchingCodes, addStarterCodes } =
    useCodeListsViewModel(route.params?.list);
  const [editor, setEditor] = useState<{ code?: Code } | null>(null);

  const emptyListState = (
    <EmptyState
      icon="tag-plus-outline"
      title={t('codes.empty.title')}
      message={t('codes.empty.message')}
      action={{
        label: t('codes.addStarterCodes'),
        isPending: addStarterCodes.isPending,
        onPress: addStarterCodes.run,
      }}
      secondaryAction={{ label: t('codes.add'), icon: 'plus', onPress: () => setEditor({}) }}
    />
  );

  return (
    <Screen>
      <GradientHeader title={t('codes.title')} subtitle={t(`codes.subtitles.${list}`)}>
        <SegmentedControl variant="header" options={LIST_OPTIONS} value={list} onChange={setList} />
      </GradientHeader>
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        {!isListEmpty && (
          <SearchField label={t('codes.search')} value={query} onChange={setQuery} />
        )}
      </Toolbar>
      <RecordList
        key={list}
        itemShape="row"
        data={matchingCodes}
        emptyState={isListEmpty ? emptyListState : <NoResultsState onClear={() => setQuery('')} />}
        renderItem={({ item: code, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingCodes.length - 1}>
            <ListRow
              title={code.text}
              trailing={<Pill label={code.code} tone={code.active ? 'primary' : 'neutral'} />}
              subtitle={code.active ? undefined : t('codes.inactive')}
              hasChevron
              onPress={() => setEditor({ code })}
            />
          </CardSegment>
        )}
      />
      {!isListEmpty && <FloatingButton label={t('codes.add')} onPress={() => setEditor({})} />}
      {editor && <CodeFormSheet list={list} code={editor.code} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
