import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MaintenanceObject } from '../../../../shared/api/types';
import { Column, IconTile, Row, Typography } from '../../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../../shared/components/records/appearance';
import { t } from '../../../../shared/i18n';
import { joinDetails } from '../../../../shared/i18n/formatRecords';
import { createStyles, radius, shadows, spacing } from '../../../../shared/theme';
import { type Tile, TILE_SIZE } from '../../domain/tileLayout';
import type { NavigatorViewModel } from '../../viewmodels/useNavigatorViewModel';
import { useObjectWarning } from '../../viewmodels/useObjectWarning';
import { DueCountPill } from '../DueCountPill';
import { useTileGesture } from './useTileGesture';

/** A tile has a fixed size, which holds three lines of text up to this scale. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

function TileContent({
  object,
  childCount,
}: {
  object: MaintenanceObject;
  childCount: number;
}): ReactElement {
  const warning = useObjectWarning(object);
  return (
    <>
      <Row align="flex-start" justify="space-between">
        <IconTile icon={OBJECT_TYPE_ICONS[object.type]} tone={warning?.tone} />
        <DueCountPill objectId={object.id} />
      </Row>
      <Column>
        <Typography {...TEXT_PROPS} variant="label" numberOfLines={warning ? 1 : 2}>
          {object.name}
        </Typography>
        <Typography {...TEXT_PROPS} variant="caption" color="textSecondary">
          {joinDetails(
            object.code,
            childCount > 0 && t('explorer.navigator.childCount', { count: childCount }),
          )}
        </Typography>
        {warning && (
          <Typography {...TEXT_PROPS} variant="pill" color={warning.tone}>
            {warning.label}
          </Typography>
        )}
      </Column>
    </>
  );
}

interface Props {
  tile: Tile;
  viewModel: NavigatorViewModel;
}

/** Memoized, so that panning renders only the tiles that come into range. */
export const DraggableTile = memo(function DraggableTile({ tile, viewModel }: Props): ReactElement {
  const styles = useStyles();
  const { object } = tile;
  const { gesture, animatedStyle, isDragging } = useTileGesture(tile, viewModel);
  const isMoving = isDragging || viewModel.draftTile?.object.id === object.id;
  const moveAction = { name: 'move', label: t('explorer.navigator.move', { name: object.name }) };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === moveAction.name) {
      viewModel.setDraftTile(tile);
    } else {
      viewModel.openTile(tile);
    }
  }

  return (
    <>
      {isDragging && <View style={[styles.placeholder, { left: tile.x, top: tile.y }]} />}
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="button"
          testID="drag-handle"
          accessibilityActions={[
            { name: 'activate' },
            ...(viewModel.canMoveTiles ? [moveAction] : []),
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onAccessibilityTap={() => viewModel.openTile(tile)}
          style={[styles.tile, isMoving && styles.movingTile, animatedStyle]}
        >
          <TileContent object={object} childCount={viewModel.countChildren(object)} />
        </Animated.View>
      </GestureDetector>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    ...TILE_SIZE,
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  movingTile: { zIndex: 1, borderWidth: 2, borderColor: colors.link, boxShadow: shadows.raised },
  placeholder: {
    ...TILE_SIZE,
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: radius.card,
  },
}));
