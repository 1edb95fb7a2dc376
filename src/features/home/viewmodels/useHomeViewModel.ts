import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectRejectedEntries } from '../../../shared/store/selectors/queue';
import { selectIsAdmin, selectIsReplicaComplete } from '../../../shared/store/selectors/session';
import { syncAndGenerateOrders } from '../../../shared/sync/syncCycle';
import { selectNextOrder } from './homeSelectors';

interface HomeViewModel {
  isReplicaComplete: boolean;
  isAdmin: boolean;
  rejectedCount: number;
  nextOrder: WorkOrder | undefined;
}

export function useHomeViewModel(): HomeViewModel {
  const session = useSession();
  // This covers opening the app, and returning here after saving a plan that is already due.
  useFocusEffect(useCallback(() => void syncAndGenerateOrders(session), [session]));
  return {
    isReplicaComplete: useAppSelector(selectIsReplicaComplete),
    isAdmin: useAppSelector(selectIsAdmin),
    rejectedCount: useAppSelector(state => selectRejectedEntries(state).length),
    nextOrder: useAppSelector(selectNextOrder),
  };
}
