import { useState } from 'react';

import type { Resource } from '../../../shared/api/types';
import type { FieldBinding } from '../../../shared/components';
import { describeLimitFault, useFaultOffer } from '../../../shared/components/resources';
import { formatOptionalDecimal, isOutOfLimit, parseDecimal } from '../../../shared/domain/decimals';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { recordStepReading } from '../services/orderOperations';
import type { StepParams } from './useStepForm';

export interface ReadingParams extends StepParams {
  storedResource: Resource | undefined;
}

interface ReadingViewModel {
  valueField: FieldBinding<string>;
  instrumentField: FieldBinding<string | null>;
  hasUnsavedValue: boolean;
  save: Action;
}

export function useReadingViewModel({
  orderId,
  objectId,
  step,
  storedResource,
}: ReadingParams): ReadingViewModel {
  const session = useSession();
  const { offerFaultEntry } = useFaultOffer();
  const storedInput = {
    text: formatOptionalDecimal(storedResource?.measuredValue),
    toolObjectId: storedResource?.toolObjectId ?? null,
  };
  const [edits, setEdits] = useState<Partial<typeof storedInput>>({});
  const { text, toolObjectId } = { ...storedInput, ...edits };
  const [wasRefused, setWasRefused] = useState(false);
  const measuredValue = parseDecimal(text);

  const save = useAction(async () => {
    if (measuredValue === null) {
      return setWasRefused(true);
    }
    await recordStepReading(session, orderId, {
      step,
      measuredValue,
      toolObjectId,
      storedResource,
    });
    setEdits({});
    if (step.measurement && isOutOfLimit(measuredValue, step.measurement)) {
      const description = describeLimitFault({
        ...step.measurement,
        measurementName: step.text,
        measuredValue,
      });
      offerFaultEntry({ objectId, workOrderId: orderId, description });
    }
  });

  const error = wasRefused && measuredValue === null ? t('forms.invalidDecimal') : undefined;
  return {
    valueField: { value: text, onChange: value => setEdits({ ...edits, text: value }), error },
    instrumentField: {
      value: toolObjectId,
      onChange: value => setEdits({ ...edits, toolObjectId: value }),
    },
    hasUnsavedValue: text !== storedInput.text,
    save,
  };
}
