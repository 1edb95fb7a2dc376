import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../shared/api/types';
import { Icon, ListRow, Pill, Row, RowCard, Typography } from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { t } from '../../../shared/i18n';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { spacing } from '../../../shared/theme';
import { OUTCOME_TONES } from './RowCounts';

const MAX_INDENT_DEPTH = 5;

type TreeEntry = Schemas['ImportTreeEntry'];

function OutcomeLine({
  outcome,
  text,
}: {
  outcome: TreeEntry['outcome'];
  text: string;
}): ReactElement {
  return (
    <Row wrap style={styles.outcomeLine}>
      <Pill label={t(`imports.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
      <Typography variant="caption" color="textSecondary">
        {text}
      </Typography>
    </Row>
  );
}

export function TreePreviewCard({ entries }: { entries: TreeEntry[] }): ReactElement {
  return (
    <RowCard icon="file-tree-outline" title={t('imports.preview.tree')}>
      {entries.map(({ code, name, type, depth, outcome, childCount }) => (
        <ListRow
          key={code}
          leading={<Icon name={OBJECT_TYPE_ICONS[type]} color="primary" />}
          title={name}
          style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * spacing.xl }}
        >
          <OutcomeLine
            outcome={outcome}
            text={joinDetails(
              code,
              childCount > 0 && t('imports.preview.childCount', { count: childCount }),
            )}
          />
        </ListRow>
      ))}
    </RowCard>
  );
}

export function PlanPreviewCard({
  entries,
}: {
  entries: Schemas['ImportPlanEntry'][];
}): ReactElement {
  return (
    <RowCard icon="calendar-sync-outline" title={t('imports.preview.plans')}>
      {entries.map(({ objectCode, objectName, title, kind, schedule, nextDue, outcome }) => (
        <ListRow
          key={joinDetails(objectCode, title)}
          title={title}
          subtitle={joinDetails(objectCode, objectName)}
        >
          <Typography variant="caption" color="textSecondary">
            {joinDetails(t(`records.workKinds.${kind}`), schedule)}
          </Typography>
          <OutcomeLine
            outcome={outcome}
            text={t('imports.preview.nextDue', { date: formatFullDate(nextDue) })}
          />
        </ListRow>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  outcomeLine: { marginTop: spacing.xs },
});
