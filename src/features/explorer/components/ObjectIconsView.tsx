import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MaintenanceObject } from '../../../shared/api/types';
import {
  Column,
  IconTile,
  RecordList,
  TouchableCard,
  Typography,
} from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { spacing } from '../../../shared/theme';
import { useObjectWarning } from '../viewmodels/useObjectWarning';
import { useOpenObject } from '../viewmodels/useOpenObject';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { AddObjectButton } from './AddObjectButton';
import { DueCountPill } from './DueCountPill';

const MIN_COLUMN_WIDTH = 120;

function IconCell({ object }: { object: MaintenanceObject }): ReactElement {
  const openObject = useOpenObject();
  const warning = useObjectWarning(object);
  return (
    <TouchableCard onPress={() => openObject(object)} style={styles.cell}>
      <IconTile icon={OBJECT_TYPE_ICONS[object.type]} tone={warning?.tone} size={56} />
      <Column style={styles.text}>
        <Typography variant="label" isCentered numberOfLines={2}>
          {object.name}
        </Typography>
        <Typography variant="caption" color="textSecondary" isCentered numberOfLines={1}>
          {object.code}
        </Typography>
        {warning && (
          <Typography variant="pill" color={warning.tone} isCentered>
            {warning.label}
          </Typography>
        )}
      </Column>
      <View style={styles.dueCount}>
        <DueCountPill objectId={object.id} />
      </View>
    </TouchableCard>
  );
}

export function ObjectIconsView({ selection }: { selection: SelectionViewModel }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / fontScale / MIN_COLUMN_WIDTH));
  return (
    <>
      <Column fill style={styles.grid}>
        <RecordList
          itemShape="row"
          numColumns={columnCount}
          data={selection.matches}
          renderItem={({ item: node }) => <IconCell object={node.object} />}
        />
      </Column>
      <AddObjectButton parentId={selection.filter.locationId} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xl,
  },
  text: { alignSelf: 'stretch' },
  dueCount: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
