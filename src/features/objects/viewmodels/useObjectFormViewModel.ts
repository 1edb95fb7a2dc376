import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { MaintenanceObject, ObjectStatus } from '../../../shared/api/types';
import { isInSubtree } from '../../../shared/domain/objects';
import { type FormOf, omitUnchangedValues, useSubmitForm } from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import {
  buildFormInput,
  buildNewObjectValues,
  getEditableValues,
  objectSchema,
} from '../domain/objectForm';
import { createObject, retireObject, updateObject } from '../services/objectRequests';

interface ObjectFormViewModel {
  form: FormOf<typeof objectSchema>;
  /** True while saving would retire an existing object. */
  isRetiring: boolean;
  getParentDisabledReason: (candidate: MaintenanceObject) => string | undefined;
}

/** Edits `object`, or adds an object under `parentId` if `object` is undefined. */
export function useObjectFormViewModel(
  object: MaintenanceObject | undefined,
  parentId: string | undefined,
): ObjectFormViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  const objects = useAppSelector(selectObjects);
  const parent = useRecord('objects', parentId);
  const addObject = useRecordCreation(createObject, updateObject);
  const [initialValues] = useState(() =>
    object ? getEditableValues(object) : buildNewObjectValues(parent),
  );

  function isRetirement(status: ObjectStatus): boolean {
    return object !== undefined && status === 'retired' && initialValues.status !== 'retired';
  }

  async function saveObject({
    retirement,
    ...values
  }: z.output<typeof objectSchema>): Promise<MaintenanceObject> {
    if (!object) {
      return addObject(values);
    }
    const changes = omitUnchangedValues(values, initialValues);
    if (!isRetirement(values.status)) {
      return updateObject(session, object.id, changes);
    }
    // `retireObject` sets the status in one transaction with the children and orders.
    await updateObject(session, object.id, { ...changes, status: undefined });
    return retireObject(session, object.id, retirement);
  }

  const form = useSubmitForm({
    schema: objectSchema,
    defaultValues: buildFormInput(initialValues),
    save: saveObject,
    successMessage: t('objects.form.saved'),
    onSaved: ({ id: objectId }) => {
      if (object) {
        navigation.popTo('ObjectDetail', { objectId });
      } else {
        navigation.replace('ObjectDetail', { objectId });
      }
    },
  });

  function getParentDisabledReason(candidate: MaintenanceObject): string | undefined {
    if (!object || !isInSubtree(objects, candidate, object.id)) {
      return undefined;
    }
    return candidate.id === object.id
      ? t('objects.form.parentIsSelf')
      : t('objects.form.parentIsDescendant', { name: object.name });
  }

  const status = useWatch({ control: form.control, name: 'status' });
  return { form, isRetiring: isRetirement(status), getParentDisabledReason };
}
