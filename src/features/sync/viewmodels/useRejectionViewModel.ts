import type { WorkOrder } from '../../../shared/api/types';
import { type ButtonProps, useConfirmation, useToast } from '../../../shared/components';
import type { Operation } from '../../../shared/domain/operations';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectOrders } from '../../../shared/store/selectors/orders';
import type { RootState } from '../../../shared/store/store';
import {
  discardRejection,
  isForDoneOrder,
  listRejectedEntries,
  type Rejection,
  resendRejection,
} from '../../../shared/sync/rejections';
import { describeOperation, findResourceOfOperation } from './describeOperation';

interface RejectionViewModel {
  /** Sends the entries again, opens their editor, or turns them into an event. */
  recoveryButton: ButtonProps;
  confirmDiscard: Action;
}

function findOrderOfOperation(state: RootState, operation: Operation): WorkOrder | undefined {
  const orderId = findResourceOfOperation(state, operation)?.parentId ?? operation.recordId;
  return selectOrders(state).get(orderId);
}

function isEditable(state: RootState, operation: Operation): boolean {
  return operation.type === 'resource.update'
    ? findResourceOfOperation(state, operation) !== undefined
    : 'payload' in operation;
}

export function useRejectionViewModel(
  rejection: Rejection,
  openEditSheet: (rejection: Rejection) => void,
): RejectionViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const { operation } = rejection.cause;
  const entries = listRejectedEntries(rejection);
  const order = useAppSelector(state => findOrderOfOperation(state, operation));
  const canEdit = useAppSelector(state => isEditable(state, operation));

  const resend = useAction(async () => {
    await resendRejection(session, rejection);
    showToast(t('sync.rejection.resent'));
  });

  const confirmDiscard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.rejection.discardTitle', { count: entries.length }),
      message: t('sync.rejection.discardMessage'),
      confirmLabel: t('sync.rejection.confirmDiscard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardRejection(session, rejection);
      showToast(t('sync.rejection.discarded'));
    }
  });

  function openEditor(): void {
    if (operation.type === 'event.create') {
      navigation.navigate('EventCorrection', { eventId: operation.recordId });
    } else {
      openEditSheet(rejection);
    }
  }

  function recordAsEvent({ id, objectId }: WorkOrder): void {
    const description = entries
      .map(entry => describeOperation(session.store.getState(), entry.operation))
      .map(({ title, content, details }) => joinDetails(title, content, details))
      .join('\n');
    navigation.navigate('EventEntry', {
      objectId,
      workOrderId: id,
      type: 'other',
      description,
      rejectedOperationId: operation.id,
    });
  }

  function getRecoveryButton(): ButtonProps {
    if (order && isForDoneOrder(rejection.cause)) {
      return { label: t('sync.rejection.recordAsEvent'), onPress: () => recordAsEvent(order) };
    }
    return canEdit
      ? { label: t('sync.rejection.edit'), onPress: openEditor }
      : { label: t('sync.rejection.resend'), onPress: resend.run };
  }

  return { recoveryButton: getRecoveryButton(), confirmDiscard };
}
