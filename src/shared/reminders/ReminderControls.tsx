import type { ReactElement } from 'react';

import { Banner, SwitchRow } from '../components';
import { t } from '../i18n';
import { useReminderSetting } from './useReminderSetting';

export function ReminderSwitchRow(): ReactElement {
  const { choice, setEnabled } = useReminderSetting();
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('reminders.name')}
      subtitle={t('reminders.description')}
      value={choice === 'on'}
      onChange={setEnabled.run}
    />
  );
}

/** Disappears for good after any answer. */
export function ReminderOffer(): ReactElement | null {
  const { choice, setEnabled } = useReminderSetting();
  if (choice !== 'undecided') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="bell-outline"
      message={t('reminders.offer')}
      action={{ label: t('reminders.offerAction'), onPress: () => setEnabled.run(true) }}
    />
  );
}
