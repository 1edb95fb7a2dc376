import { useState } from 'react';

import type { Schemas, WorkOrder } from '../../../shared/api/types';
import { useToast } from '../../../shared/components';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { findMissingInput, type MissingInput } from '../domain/completion';
import { completeOrder, setOrderCodes, startOrder } from '../services/orderOperations';

export interface CompletionViewModel {
  start: Action;
  complete: Action;
  setCodes: Action<[Schemas['OrderCodesRequest']]>;
  /** Null until the user has tapped Complete too early. */
  missingInput: MissingInput | null;
}

export function useCompletionViewModel(order: WorkOrder): CompletionViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [wasRefused, setWasRefused] = useState(false);
  const missingInput = findMissingInput(order);

  const complete = useAction(async () => {
    if (missingInput) {
      return setWasRefused(true);
    }
    await completeOrder(session, order.id, order.feedbackCodeId);
    showToast(t('orderDetail.completed'));
    navigation.goBack();
  });

  return {
    start: useAction(() => startOrder(session, order.id)),
    complete,
    setCodes: useAction((codes: Schemas['OrderCodesRequest']) =>
      setOrderCodes(session, order.id, codes),
    ),
    missingInput: wasRefused ? missingInput : null,
  };
}
