import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ResourceKind } from '../../api/types';
import { isOutOfLimit, parseDecimal } from '../../domain/decimals';
import type { Measurement } from '../../domain/resources';
import { useSubmitForm } from '../../forms';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/selectors/session';
import {
  buildResourceInput,
  type InitialResource,
  type ResourceForm,
  resourceSchema,
  type ResourceValues,
} from './resourceForm';

export interface ResourceEntryParams {
  /** With an `id` the sheet edits that entry, whose kind cannot change. */
  resource: InitialResource;
  onSave: (values: ResourceValues) => Promise<void>;
  /** If set, an out-of-limit measurement offers a fault event, and this runs after saving. */
  onRecordFault?: (measurement: Measurement) => void;
  onClose: () => void;
}

interface ResourceEntryViewModel {
  form: ResourceForm;
  kind: ResourceKind;
  changeKind: (kind: ResourceKind) => void;
  measurement: Measurement;
  isFaultOffered: boolean;
  submitEntry: (options: { recordsFault: boolean }) => void;
}

function useTypedMeasurement({ control }: ResourceForm): Measurement {
  const [measurementName, measuredValue, unit, lowerLimit, upperLimit] = useWatch({
    control,
    name: ['measurementName', 'measuredValue', 'unit', 'lowerLimit', 'upperLimit'],
  });
  return {
    measurementName: measurementName.trim(),
    measuredValue: parseDecimal(measuredValue),
    unit: unit.trim(),
    lowerLimit: parseDecimal(lowerLimit),
    upperLimit: parseDecimal(upperLimit),
  };
}

export function useResourceEntryViewModel({
  resource,
  onSave,
  onRecordFault,
  onClose,
}: ResourceEntryParams): ResourceEntryViewModel {
  const userId = useAppSelector(selectUserId);
  const [isFaultRequested, setIsFaultRequested] = useState(false);
  const form: ResourceForm = useSubmitForm({
    schema: resourceSchema,
    defaultValues: buildResourceInput({ personId: userId, ...resource }),
    save: async values => {
      await onSave(values);
      return values;
    },
    onSaved: values => {
      onClose();
      if (isFaultRequested && values.kind === 'measurement') {
        onRecordFault?.(values);
      }
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const measurement = useTypedMeasurement(form);
  const { measuredValue } = measurement;

  return {
    form,
    kind,
    changeKind: nextKind => {
      form.clearErrors();
      form.setValue('kind', nextKind);
    },
    measurement,
    isFaultOffered:
      onRecordFault !== undefined &&
      kind === 'measurement' &&
      measuredValue !== null &&
      isOutOfLimit(measuredValue, measurement),
    submitEntry: ({ recordsFault }) => {
      setIsFaultRequested(recordsFault);
      form.submit();
    },
  };
}
