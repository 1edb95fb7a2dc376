import type { WorkOrder } from '../../../shared/api/types';
import { useGenerationOnFocus } from '../../../shared/hooks/useGenerationOnFocus';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectRejectedEntries } from '../../../shared/store/selectors/queue';
import { selectIsAdmin, selectIsReplicaComplete } from '../../../shared/store/selectors/session';
import { selectNextOrder } from './homeSelectors';

interface HomeViewModel {
  isReplicaComplete: boolean;
  isAdmin: boolean;
  rejectedCount: number;
  nextOrder: WorkOrder | undefined;
}

export function useHomeViewModel(): HomeViewModel {
  useGenerationOnFocus();
  return {
    isReplicaComplete: useAppSelector(selectIsReplicaComplete),
    isAdmin: useAppSelector(selectIsAdmin),
    rejectedCount: useAppSelector(state => selectRejectedEntries(state).length),
    nextOrder: useAppSelector(selectNextOrder),
  };
}
