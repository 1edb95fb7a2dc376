import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { MaintenanceObject, MaintenancePlan } from '../../../shared/api/types';
import { omitUnchangedValues, useSubmitForm } from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import {
  buildNewPlanInput,
  buildStoredPlanInput,
  type PlanForm,
  planSchema,
} from '../domain/planForm';
import { createPlan, updatePlan } from '../services/planRequests';
import { type PlanRemoval, usePlanRemoval } from './usePlanRemoval';

interface PlanEditorViewModel {
  form: PlanForm;
  storedPlan: MaintenancePlan | undefined;
  object: MaintenanceObject | undefined;
  isDeletedElsewhere: boolean;
  removal: PlanRemoval;
}

export function usePlanEditorViewModel({
  planId,
  objectId,
}: RouteParams['PlanEditor']): PlanEditorViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const addPlan = useRecordCreation(createPlan, updatePlan);
  const storedPlan = useRecord('plans', planId);
  const [initialPlan] = useState(storedPlan);
  const removal = usePlanRemoval();

  const form = useSubmitForm({
    schema: planSchema,
    defaultValues: initialPlan
      ? buildStoredPlanInput(initialPlan)
      : buildNewPlanInput(objectId ?? null, today),
    save: values =>
      initialPlan
        ? updatePlan(session, initialPlan.id, omitUnchangedValues(values, initialPlan))
        : addPlan(values, values.objectId),
    successMessage: t('plans.form.saved'),
    onSaved: navigation.goBack,
  });

  const isRemovedHere = removal.isPending || removal.isFinished;
  return {
    form: { ...form, hasUnsavedChanges: form.hasUnsavedChanges && !removal.isFinished },
    storedPlan,
    object: useRecord('objects', useWatch({ control: form.control, name: 'objectId' })),
    isDeletedElsewhere: planId !== undefined && !storedPlan && !isRemovedHere,
    removal,
  };
}
