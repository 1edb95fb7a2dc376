import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsReplicaComplete } from '../../store/selectors/session';
import { GradientHeader } from '../layout/GradientHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';
import { ReplicaLoadingState } from './ReplicaLoadingState';

/** Replaces a screen whose record is not in the replica: not yet synced, or deleted elsewhere. */
export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const isReplicaComplete = useAppSelector(selectIsReplicaComplete);
  return (
    <Screen>
      <GradientHeader title={title} />
      <ScrollContent>
        {isReplicaComplete ? (
          <EmptyState
            icon="file-remove-outline"
            tone="neutral"
            title={t('common.missingRecord.title')}
            message={t('common.missingRecord.message')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        ) : (
          <ReplicaLoadingState shape="card" />
        )}
      </ScrollContent>
    </Screen>
  );
}
