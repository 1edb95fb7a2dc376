import { useConfirmation, useToast } from '../components';
import { type Action, useAction } from '../hooks/useAction';
import { useLocalValue } from '../hooks/useLocalValue';
import { t } from '../i18n';
import { usePlatform } from '../platform/PlatformContext';
import type { LocalValueDefinition } from '../store/localValues';

type ReminderChoice = 'undecided' | 'on' | 'off';

export const REMINDER_CHOICE: LocalValueDefinition<ReminderChoice> = {
  name: 'reminderChoice',
  defaultValue: 'undecided',
};

export function useReminderSetting(): { choice: ReminderChoice; setEnabled: Action<[boolean]> } {
  const { notifications } = usePlatform();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const [choice, setChoice] = useLocalValue(REMINDER_CHOICE);

  function explainPermission(): Promise<boolean> {
    return askConfirmation({
      title: t('reminders.explanation.title'),
      message: t('reminders.explanation.message'),
      confirmLabel: t('reminders.explanation.confirm'),
      cancelLabel: t('reminders.explanation.cancel'),
    });
  }

  const setEnabled = useAction(async (isEnabled: boolean) => {
    if (!isEnabled || !(await explainPermission())) {
      return setChoice('off');
    }
    if (await notifications.requestPermission()) {
      setChoice('on');
      showToast(t('reminders.turnedOn'));
    } else {
      setChoice('off');
      showToast(t('reminders.denied'), 'notice');
    }
  });

  return { choice, setEnabled };
}
