import { useEffect, useState } from 'react';

import { hasErrorCode } from '../../../shared/api/ApiError';
import type { MaintenancePlan } from '../../../shared/api/types';
import { useConfirmation, useToast } from '../../../shared/components';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { deletePlan, updatePlan } from '../services/planRequests';

export interface PlanRemoval extends Action<[MaintenancePlan]> {
  isFinished: boolean;
}

/** Deletes a plan, or offers to deactivate one that has orders, and then leaves the screen. */
export function usePlanRemoval(): PlanRemoval {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const [isFinished, setIsFinished] = useState(false);

  // Leaving waits for a render, in which the form stops guarding its unsaved changes.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function offerDeactivation(plan: MaintenancePlan): Promise<void> {
    if (!plan.active) {
      return showToast(t('plans.deactivation.alreadyInactive'), 'notice');
    }
    const isConfirmed = await askConfirmation({
      title: t('plans.deactivation.title'),
      message: t('plans.deactivation.message'),
      confirmLabel: t('plans.deactivation.confirm'),
    });
    if (isConfirmed) {
      await updatePlan(session, plan.id, { active: false });
      showToast(t('plans.deactivation.done'));
      setIsFinished(true);
    }
  }

  async function confirmDeletion(plan: MaintenancePlan): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('plans.deletion.title'),
      message: t('plans.deletion.message', { title: plan.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePlan(session, plan.id);
      showToast(t('plans.deletion.done'));
      setIsFinished(true);
    }
  }

  const action = useAction(async (plan: MaintenancePlan) => {
    if (plan.lastGenerated !== null) {
      return offerDeactivation(plan);
    }
    try {
      await confirmDeletion(plan);
    } catch (error) {
      if (!hasErrorCode(error, 'plan_has_orders')) {
        throw error;
      }
      await offerDeactivation(plan);
    }
  });
  return { ...action, isFinished };
}
