import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { CardSegment, DragHandle, Row, SwitchRow } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { MenuEntry } from '../../../shared/navigation/menu';

interface Props {
  entry: MenuEntry;
  index: number;
  entryCount: number;
  onReorder: (event: ReorderableListReorderEvent) => void;
  onVisibilityChange: (isVisible: boolean) => void;
}

export function MenuEntryRow({
  entry,
  index,
  entryCount,
  onReorder,
  onVisibilityChange,
}: Props): ReactElement {
  const title = t(`home.menuEntries.${entry.id}`);
  return (
    <CardSegment isFirst={index === 0} isLast={index === entryCount - 1}>
      <Row style={styles.row}>
        <DragHandle itemName={title} index={index} itemCount={entryCount} onReorder={onReorder} />
        <SwitchRow
          icon={entry.icon}
          iconTone={entry.hidden ? 'neutral' : 'primary'}
          title={title}
          subtitle={entry.hidden ? t('menu.hidden') : undefined}
          value={!entry.hidden}
          onChange={onVisibilityChange}
          style={styles.switchRow}
        />
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  switchRow: { flex: 1, minHeight: 62, paddingLeft: 0 },
});
