import type { ReactElement } from 'react';
import {
  NestedReorderableList,
  type ReorderableListReorderEvent,
  reorderItems,
} from 'react-native-reorderable-list';

import {
  Column,
  IconButton,
  Row,
  RowCard,
  TextButton,
  Typography,
} from '../../../../shared/components';
import { DragHandle } from '../../../../shared/components/controls/DragHandle';
import { useReorderGesture } from '../../../../shared/hooks/useReorderGesture';
import { t } from '../../../../shared/i18n';
import { createStyles } from '../../../../shared/theme';
import { changeColumns, isRunnable, listVisibleColumns } from '../../domain/definition';
import type { ReportColumn } from '../../domain/types';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';
import { CardNote } from './CardNote';

export function ColumnsCard({ editor }: { editor: DefinitionEditor }): ReactElement {
  const styles = useStyles();
  const panGesture = useReorderGesture();
  const { source, definition, setDefinition, setSheet } = editor;
  const columns = listVisibleColumns(source, definition);
  const keys = columns.map(column => column.key);

  function moveColumn({ from, to }: ReorderableListReorderEvent): void {
    setDefinition(changeColumns(source, definition, reorderItems(keys, from, to)));
  }

  function removeColumn(removedKey: string): void {
    const remainingKeys = keys.filter(key => key !== removedKey);
    setDefinition(changeColumns(source, definition, remainingKeys));
  }

  function renderColumn({ item, index }: { item: ReportColumn; index: number }): ReactElement {
    return (
      <Row gap="xs" style={[styles.column, index > 0 && styles.separatedColumn]}>
        <DragHandle
          itemName={item.label}
          index={index}
          itemCount={keys.length}
          onReorder={moveColumn}
        />
        <Column fill>
          <Typography variant="bodyStrong">{item.label}</Typography>
        </Column>
        <IconButton
          icon="close"
          label={t('reports.columns.remove', { label: item.label })}
          onPress={() => removeColumn(item.key)}
        />
      </Row>
    );
  }

  return (
    <RowCard
      title={t('reports.columns.heading')}
      icon="view-column-outline"
      accessory={
        <TextButton label={t('common.choose')} onPress={() => setSheet({ kind: 'columns' })} />
      }
      summary={
        <>
          {definition.groupBy !== null && <CardNote text={t('reports.columns.groupedHint')} />}
          {!isRunnable(definition) && <CardNote isError text={t('reports.columns.required')} />}
        </>
      }
    >
      <NestedReorderableList
        data={columns}
        keyExtractor={column => column.key}
        renderItem={renderColumn}
        onReorder={moveColumn}
        panGesture={panGesture}
        scrollEnabled={false}
        initialNumToRender={source.columns.length}
      />
    </RowCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { backgroundColor: colors.surface },
  separatedColumn: { borderTopWidth: 1, borderColor: colors.border },
}));
