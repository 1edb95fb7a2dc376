import type { WorkOrder } from '../../../shared/api/types';
import { useGenerationOnFocus } from '../../../shared/hooks/useGenerationOnFocus';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectEventDraftCount } from '../../../shared/store/selectors/events';
import { selectIsAdmin, selectIsReplicaComplete } from '../../../shared/store/selectors/session';
import { selectRejectedCount } from '../../../shared/store/selectors/unsentWork';
import { selectNextOrder } from './homeSelectors';

interface HomeViewModel {
  isReplicaComplete: boolean;
  isAdmin: boolean;
  rejectedCount: number;
  draftCount: number;
  nextOrder: WorkOrder | undefined;
}

export function useHomeViewModel(): HomeViewModel {
  useGenerationOnFocus();
  return {
    isReplicaComplete: useAppSelector(selectIsReplicaComplete),
    isAdmin: useAppSelector(selectIsAdmin),
    rejectedCount: useAppSelector(selectRejectedCount),
    draftCount: useAppSelector(selectEventDraftCount),
    nextOrder: useAppSelector(selectNextOrder),
  };
}
