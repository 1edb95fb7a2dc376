import { createSelector } from '@reduxjs/toolkit';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas, User } from '../../../shared/api/types';
import { type FormOf, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUnfinishedOrders } from '../../../shared/store/selectors/orders';
import { selectPlans } from '../../../shared/store/selectors/plans';
import { selectUserId } from '../../../shared/store/selectors/session';
import type { RootState } from '../../../shared/store/store';
import { deactivateUser } from '../services/userRequests';

export const WORK_ACTIONS = ['reassign', 'unassign', 'keep'] as const;

const deactivationSchema = z
  .object({ workAction: z.enum(WORK_ACTIONS), reassignToId: z.string().nullable() })
  .refine(({ workAction, reassignToId }) => workAction !== 'reassign' || reassignToId !== null, {
    path: ['reassignToId'],
    message: t('forms.chooseOne'),
  });

interface DeactivationViewModel {
  form: FormOf<typeof deactivationSchema>;
  isSelf: boolean;
  /** Empty if the user has no unfinished order and no plan. */
  workSummary: string;
  isReassigning: boolean;
}

const selectWorkSummary = createSelector(
  [selectUnfinishedOrders, selectPlans, (_: RootState, userId: string) => userId],
  (orders, plans, userId) => {
    const orderCount = orders.filter(order => order.assigneeId === userId).length;
    const planCount = [...plans.values()].filter(plan => plan.defaultAssigneeId === userId).length;
    return joinDetails(
      orderCount > 0 && t('users.deactivation.orders', { count: orderCount }),
      planCount > 0 && t('users.deactivation.plans', { count: planCount }),
    );
  },
);

function buildRequestBody({
  workAction,
  reassignToId,
}: z.output<typeof deactivationSchema>): Schemas['DeactivationRequest'] {
  if (workAction === 'keep') {
    return {};
  }
  return { reassignToId: workAction === 'reassign' ? reassignToId : null };
}

export function useDeactivationViewModel(user: User, onSaved: () => void): DeactivationViewModel {
  const session = useSession();
  const workSummary = useAppSelector(state => selectWorkSummary(state, user.id));
  const form = useSubmitForm({
    schema: deactivationSchema,
    // Work that this phone has not pulled yet must not stay with a user who cannot sign in.
    defaultValues: { workAction: workSummary ? 'reassign' : 'unassign', reassignToId: null },
    save: values => deactivateUser(session, user.id, buildRequestBody(values)),
    successMessage: t('users.deactivation.done'),
    onSaved,
  });
  return {
    form,
    isSelf: useAppSelector(selectUserId) === user.id,
    workSummary,
    isReassigning: useWatch({ control: form.control, name: 'workAction' }) === 'reassign',
  };
}
