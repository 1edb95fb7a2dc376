import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Resource, ResourceKind } from '../../api/types';
import { sumMinutes } from '../../domain/resources';
import { t } from '../../i18n';
import { formatMinutes } from '../../i18n/formatRecords';
import { spacing } from '../../theme';
import { Card, Column, Icon, IconTile, Row, TileGrid, TouchableCard, Typography } from '..';
import { RESOURCE_KIND_ICONS, RESOURCE_KINDS } from './resourceKinds';

interface Props {
  resources: readonly Resource[];
  /** Without it the tiles only show the totals. */
  onAdd?: (kind: ResourceKind) => void;
}

function ResourceTile({ kind, resources, onAdd }: Props & { kind: ResourceKind }): ReactElement {
  // Parts are counted by entry, because their quantities can have different units.
  const total =
    kind === 'time'
      ? formatMinutes(sumMinutes(resources))
      : String(resources.filter(resource => resource.kind === kind).length);
  const content = (
    <Row>
      <IconTile icon={RESOURCE_KIND_ICONS[kind]} size={36} />
      <Column fill>
        <Typography variant="heading">{total}</Typography>
        <Typography variant="caption" color="textSecondary">
          {t(`resources.tiles.${kind}`)}
        </Typography>
      </Column>
      {onAdd && <Icon name="plus" size={20} color="primary" />}
    </Row>
  );
  if (!onAdd) {
    return <Card style={styles.tile}>{content}</Card>;
  }
  return (
    <TouchableCard
      aria-label={t(`resources.add.${kind}`)}
      accessibilityHint={total}
      style={styles.tile}
      onPress={() => onAdd(kind)}
    >
      {content}
    </TouchableCard>
  );
}

export function ResourceTiles(props: Props): ReactElement {
  return (
    <TileGrid>
      {RESOURCE_KINDS.map(kind => (
        <ResourceTile key={kind} kind={kind} {...props} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
