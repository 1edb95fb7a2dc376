import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '../../../shared/components';
import { DUE_STATE_TONES } from '../../../shared/components/records/appearance';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectDueCounts, selectOverdueCounts } from '../viewmodels/explorerSelectors';

const ICONS = { overdue: 'alert-circle-outline', due: 'clock-outline' } as const;

/** Counts the overdue orders in the subtree of `objectId`, or the due ones if none is overdue. */
export function DueCountPill({ objectId }: { objectId: string }): ReactElement | null {
  const overdueCount = useAppSelector(state => selectOverdueCounts(state).get(objectId));
  const dueCount = useAppSelector(state => selectDueCounts(state).get(objectId));
  const count = overdueCount ?? dueCount;
  if (count === undefined) {
    return null;
  }
  const dueState = overdueCount ? 'overdue' : 'due';
  return (
    <View role="img" aria-label={t(`explorer.${dueState}Orders`, { count })}>
      <Pill tone={DUE_STATE_TONES[dueState]} icon={ICONS[dueState]} label={String(count)} />
    </View>
  );
}
