import { type ReactElement, useState } from 'react';

import { Button, Chip, Row, Sheet, TextButton } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import type { SavedSelection } from '../services/explorerRequests';
import { selectSavedSelections } from '../viewmodels/explorerSelectors';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { FilterFields } from './FilterFields';
import { PrintLabelsButton } from './PrintLabelsButton';
import { SavedSelectionSheet } from './SavedSelectionSheet';

interface Props {
  selection: SelectionViewModel;
  onClose: () => void;
}

export function SelectionSheet({ selection, onClose }: Props): ReactElement {
  const { filter, isFiltered, matches, savedSelection } = selection;
  const savedSelections = useAppSelector(selectSavedSelections);
  const [editor, setEditor] = useState<{ record?: SavedSelection } | null>(null);
  return (
    <Sheet
      title={t('explorer.selection.title')}
      onClose={onClose}
      accessory={
        isFiltered && <TextButton label={t('common.clear')} onPress={selection.clearFilter} />
      }
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('explorer.saved.saveAs')}
            onPress={() => setEditor({})}
          />
          <Button
            fill
            label={t('explorer.selection.show', { count: matches.length })}
            onPress={onClose}
          />
        </Row>
      }
    >
      {savedSelections.length > 0 && (
        <Row wrap role="radiogroup" aria-label={t('explorer.saved.title')}>
          {savedSelections.map(record => (
            <Chip
              key={record.id}
              role="radio"
              icon="bookmark-outline"
              label={record.name}
              isSelected={record === savedSelection}
              onPress={() => selection.applySavedSelection(record)}
            />
          ))}
        </Row>
      )}
      {savedSelection && (
        <Row>
          <TextButton
            label={t('explorer.saved.edit')}
            onPress={() => setEditor({ record: savedSelection })}
          />
        </Row>
      )}
      <FilterFields filter={filter} onChange={selection.changeFilter} />
      <PrintLabelsButton nodes={matches} />
      {editor && (
        <SavedSelectionSheet
          selection={selection}
          record={editor.record}
          onClose={() => setEditor(null)}
        />
      )}
    </Sheet>
  );
}
