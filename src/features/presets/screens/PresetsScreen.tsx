import { type ReactElement, useState } from 'react';

import {
  CardSegment,
  EmptyState,
  FloatingButton,
  GradientHeader,
  type IconName,
  NoResultsState,
  OfflineBanner,
  RecordList,
  Screen,
  SearchField,
  SegmentedControl,
  Toolbar,
} from '../../../shared/components';
import type { Preset, PresetTable } from '../../../shared/domain/presets';
import { t } from '../../../shared/i18n';
import { PresetEditor } from '../components/PresetEditor';
import { PresetRow } from '../components/PresetRow';
import { usePresetsViewModel } from '../viewmodels/usePresetsViewModel';

const TABLE_ICONS: Record<PresetTable, IconName> = {
  recipients: 'email-multiple-outline',
  printers: 'printer-outline',
};

const TABLE_OPTIONS = (['recipients', 'printers'] as const).map(value => ({
  value,
  label: t(`presets.${value}.tab`),
  icon: TABLE_ICONS[value],
}));

export function PresetsScreen(): ReactElement {
  const { table, showTable, query, setQuery, isTableEmpty, matchingPresets, getPlanCount } =
    usePresetsViewModel();
  const [editor, setEditor] = useState<{ preset?: Preset } | null>(null);

  function openEmptyForm(): void {
    // The search would hide the new preset.
    setQuery('');
    setEditor({});
  }

  const emptyTableState = (
    <EmptyState
      icon={TABLE_ICONS[table]}
      title={t(`presets.${table}.emptyTitle`)}
      message={t(`presets.${table}.emptyMessage`)}
      action={{ label: t(`presets.${table}.add`), icon: 'plus', onPress: openEmptyForm }}
    />
  );

  return (
    <Screen>
      <GradientHeader title={t('presets.title')} subtitle={t(`presets.${table}.subtitle`)}>
        <SegmentedControl
          variant="header"
          options={TABLE_OPTIONS}
          value={table}
          onChange={showTable}
        />
      </GradientHeader>
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        {!isTableEmpty && (
          <SearchField label={t(`presets.${table}.search`)} value={query} onChange={setQuery} />
        )}
      </Toolbar>
      <RecordList
        key={table}
        itemShape="row"
        data={matchingPresets}
        emptyState={
          isTableEmpty ? emptyTableState : <NoResultsState onClear={() => setQuery('')} />
        }
        renderItem={({ item: preset, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingPresets.length - 1}>
            <PresetRow
              preset={preset}
              icon={TABLE_ICONS[table]}
              planCount={getPlanCount(preset)}
              onPress={() => setEditor({ preset })}
            />
          </CardSegment>
        )}
      />
      {!isTableEmpty && (
        <FloatingButton label={t(`presets.${table}.add`)} onPress={openEmptyForm} />
      )}
      {editor && (
        <PresetEditor table={table} preset={editor.preset} onClose={() => setEditor(null)} />
      )}
    </Screen>
  );
}
