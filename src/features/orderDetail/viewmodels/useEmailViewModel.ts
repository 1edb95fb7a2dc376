import { useState } from 'react';

import { hasErrorCode } from '../../../shared/api/ApiError';
import type { WorkOrder } from '../../../shared/api/types';
import { useConfirmation } from '../../../shared/components';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { sendOrder } from '../services/orderRequests';

interface EmailViewModel {
  sendToGroup: Action<[recipientGroupId: string]>;
  /** Sends to the order's own group, or asks for one if it has none. */
  retrySending: () => void;
  isGroupSheetOpen: boolean;
  setIsGroupSheetOpen: (isOpen: boolean) => void;
}

export function useEmailViewModel(order: WorkOrder): EmailViewModel {
  const session = useSession();
  const askConfirmation = useConfirmation();
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false);

  const sendToGroup = useAction(async (recipientGroupId: string) => {
    try {
      await sendOrder(session, order.id, { recipientGroupId });
    } catch (error) {
      if (!hasErrorCode(error, 'resend_needs_confirmation')) {
        throw error;
      }
      const confirmResend = await askConfirmation({
        title: t('orderDetail.email.resend.title'),
        message: error.message,
        confirmLabel: t('orderDetail.email.resend.confirm'),
      });
      if (confirmResend) {
        await sendOrder(session, order.id, { recipientGroupId, confirmResend });
      }
    }
  });

  function retrySending(): void {
    if (order.recipientGroupId) {
      sendToGroup.run(order.recipientGroupId);
    } else {
      setIsGroupSheetOpen(true);
    }
  }

  return { sendToGroup, retrySending, isGroupSheetOpen, setIsGroupSheetOpen };
}
