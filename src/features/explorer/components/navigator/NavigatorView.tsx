import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  FLOATING_BUTTON_CLEARANCE,
  Icon,
  Row,
  Typography,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useAppSelector } from '../../../../shared/store/hooks';
import { selectIsOnline } from '../../../../shared/store/selectors/session';
import { createStyles, radius, spacing } from '../../../../shared/theme';
import {
  type NavigatorParams,
  useNavigatorViewModel,
} from '../../viewmodels/useNavigatorViewModel';
import { AddObjectButton } from '../AddObjectButton';
import { Breadcrumb } from './Breadcrumb';
import { TileCanvas } from './TileCanvas';
import { TileMoveBar } from './TileMoveBar';

function MoveHint(): ReactElement {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Row gap="xs" style={styles.hint}>
      <Icon name="gesture-tap-hold" size={18} />
      <Typography variant="caption" color="textSecondary">
        {t(isOnline ? 'explorer.navigator.hint' : 'explorer.navigator.offlineHint')}
      </Typography>
    </Row>
  );
}

export function NavigatorView(params: NavigatorParams): ReactElement {
  const styles = useStyles();
  const viewModel = useNavigatorViewModel(params);
  const { path, tiles, draftTile, canMoveTiles } = viewModel;
  const parentId = path.at(-1)?.id;
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <>
      <Breadcrumb path={path} onSelect={viewModel.changeParent} />
      <View style={[styles.frame, { marginBottom: spacing.sm + (draftTile ? 0 : bottomInset) }]}>
        {tiles.length > 0 ? (
          <>
            <TileCanvas key={parentId} viewModel={viewModel} />
            {canMoveTiles && !draftTile && <MoveHint />}
          </>
        ) : (
          <Column fill justify="center" style={styles.emptyMessage}>
            <Typography color="textSecondary" isCentered>
              {t(
                params.selection.isFiltered
                  ? 'explorer.navigator.noMatches'
                  : 'explorer.navigator.noChildren',
              )}
            </Typography>
          </Column>
        )}
      </View>
      {draftTile ? (
        <TileMoveBar
          tile={draftTile}
          onChange={viewModel.setDraftTile}
          onSave={viewModel.saveTile}
          onCancel={() => viewModel.setDraftTile(null)}
        />
      ) : (
        <AddObjectButton parentId={parentId} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.header,
    backgroundColor: colors.surfaceInset,
  },
  emptyMessage: { padding: spacing.xxl },
  hint: {
    alignSelf: 'flex-start',
    margin: spacing.md,
    marginRight: FLOATING_BUTTON_CLEARANCE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
    pointerEvents: 'none',
  },
}));
