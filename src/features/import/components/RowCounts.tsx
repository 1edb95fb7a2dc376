import type { ReactElement } from 'react';

import { Card, Column, Row, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { Tone } from '../../../shared/theme';
import type { ImportResult } from '../domain/types';

export const OUTCOME_TONES = {
  new: 'success',
  changed: 'info',
  unchanged: 'neutral',
  invalid: 'danger',
  skipped: 'warning',
} as const satisfies Record<string, Tone>;

interface CountTileProps {
  outcome: keyof typeof OUTCOME_TONES;
  count: number;
}

function CountTile({ outcome, count }: CountTileProps): ReactElement {
  const countText = t('common.number', { value: count });
  const label = t(`imports.outcomes.${outcome}`);
  return (
    <Column fill align="center" accessible role="group" aria-label={`${countText} ${label}`}>
      <Typography variant="counter" color={count > 0 ? OUTCOME_TONES[outcome] : 'textSecondary'}>
        {countText}
      </Typography>
      <Typography variant="label" color="textSecondary">
        {label}
      </Typography>
    </Column>
  );
}

interface Props {
  result: ImportResult;
  isCommitted?: boolean;
}

export function RowCounts({ result, isCommitted = false }: Props): ReactElement {
  return (
    <Card>
      <Row>
        <CountTile outcome="new" count={result.newCount} />
        <CountTile outcome="changed" count={result.changedCount} />
      </Row>
      <Row>
        <CountTile outcome="unchanged" count={result.unchangedCount} />
        <CountTile outcome={isCommitted ? 'skipped' : 'invalid'} count={result.invalidCount} />
      </Row>
    </Card>
  );
}
