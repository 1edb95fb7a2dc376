import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { formatOrderNumber, joinDetails } from '../../../shared/i18n/formatRecords';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import type { QueueEntry } from '../../../shared/store/queue';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { selectUserId } from '../../../shared/store/selectors/session';
import { removeQueueEntries } from '../../../shared/sync/queueActions';
import { classifyConflict } from '../domain/conflicts';
import { describeOperation } from './describeOperation';

/** The conflicted entries of one order or resource. */
export interface Conflict {
  targetId: string;
  entries: QueueEntry[];
}

interface ConflictViewModel {
  title: string;
  message: string;
  orderId: string | undefined;
  dismissNotice: Action;
}

export function useConflictViewModel({ targetId, entries }: Conflict): ConflictViewModel {
  const session = useSession();
  const operations = entries.map(entry => entry.operation);
  const [firstOperation] = operations;
  const operationTitle = useAppSelector(state =>
    firstOperation ? describeOperation(state, firstOperation).title : '',
  );
  const order = useAppSelector(state => selectOrders(state).get(targetId));
  const cancellingUser = useRecord('users', order?.cancelledBy);
  const kind = classifyConflict(operations, order, useAppSelector(selectUserId));
  return {
    title: order ? joinDetails(formatOrderNumber(order), order.title) : operationTitle,
    message: t(`sync.conflict.messages.${kind}`, {
      name: cancellingUser?.displayName ?? t('sync.conflict.someone'),
    }),
    orderId: order?.id,
    dismissNotice: useAction(() => removeQueueEntries(session, entries)),
  };
}
