import type { ReactElement } from 'react';

import { BottomBar, Button, IconButton, Row, Typography } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { type Tile, translatePosition } from '../../domain/tileLayout';

const STEP_LENGTH = 40;

const STEPS = [
  { direction: 'left', x: -STEP_LENGTH, y: 0 },
  { direction: 'up', x: 0, y: -STEP_LENGTH },
  { direction: 'down', x: 0, y: STEP_LENGTH },
  { direction: 'right', x: STEP_LENGTH, y: 0 },
] as const;

interface Props {
  tile: Tile;
  onChange: (tile: Tile) => void;
  onSave: (tile: Tile) => void;
  onCancel: () => void;
}

/** Moves `tile` with arrow buttons, as the alternative to dragging it. */
export function TileMoveBar({ tile, onChange, onSave, onCancel }: Props): ReactElement {
  return (
    <BottomBar>
      <Typography
        role="heading"
        aria-live="polite"
        variant="bodyStrong"
        isCentered
        numberOfLines={1}
      >
        {t('explorer.navigator.move', { name: tile.object.name })}
      </Typography>
      <Row justify="center">
        {STEPS.map(step => (
          <IconButton
            key={step.direction}
            variant="outlined"
            icon={`arrow-${step.direction}`}
            label={t(`explorer.navigator.directions.${step.direction}`)}
            onPress={() => onChange({ ...tile, ...translatePosition(tile, step) })}
          />
        ))}
      </Row>
      <Row>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button fill icon="check" label={t('common.save')} onPress={() => onSave(tile)} />
      </Row>
    </BottomBar>
  );
}
