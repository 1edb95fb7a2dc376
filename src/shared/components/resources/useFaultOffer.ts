import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useConfirmation } from '..';

interface FaultPreset {
  objectId: string;
  /** The order during which the fault was found. */
  workOrderId?: string;
  /** For a measurement, the result of `describeLimitFault`. */
  description: string;
  hasFollowUp?: boolean;
}

interface FaultOffer {
  /** Opens Event Entry with the fault filled in. */
  openFaultEntry: (preset: FaultPreset) => void;
  /** Like `openFaultEntry`, after the user has agreed. */
  offerFaultEntry: (preset: FaultPreset) => void;
}

export function useFaultOffer(): FaultOffer {
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();

  function openFaultEntry(preset: FaultPreset): void {
    navigation.navigate('EventEntry', { ...preset, type: 'fault' });
  }

  function offerFaultEntry(preset: FaultPreset): void {
    void askConfirmation({
      title: t('resources.faultOffer.title'),
      message: preset.description,
      confirmLabel: t('resources.faultOffer.confirm'),
      cancelLabel: t('resources.faultOffer.cancel'),
    }).then(isConfirmed => isConfirmed && openFaultEntry(preset));
  }

  return { openFaultEntry, offerFaultEntry };
}
