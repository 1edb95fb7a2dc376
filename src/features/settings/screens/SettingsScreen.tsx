import { type ReactElement, useState } from 'react';

import {
  Button,
  DetailContent,
  ListRow,
  OfflineBanner,
  type Option,
  OptionSheet,
  RowCard,
  Screen,
} from '../../../shared/components';
import { formatTimeZone } from '../../../shared/components/records/TimeZoneField';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ReminderSwitchRow } from '../../../shared/reminders/ReminderControls';
import { APP_VERSION } from '../../../shared/settings/appVersion';
import { NameSheet } from '../components/NameSheet';
import { OrganisationSheet } from '../components/OrganisationSheet';
import { PasswordSheet } from '../components/PasswordSheet';
import { SettingsHeader } from '../components/SettingsHeader';
import { type ThemeChoice, useSettingsViewModel } from '../viewmodels/useSettingsViewModel';

type SheetName = 'name' | 'password' | 'organisation' | 'theme';

const THEME_OPTIONS: Option<ThemeChoice>[] = [
  { value: 'system', label: t('settings.themes.system'), icon: 'cellphone' },
  { value: 'light', label: t('settings.themes.light'), icon: 'weather-sunny' },
  { value: 'dark', label: t('settings.themes.dark'), icon: 'weather-night' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { user, organisation, serverAddress, theme, saveTheme, confirmSignOut } =
    useSettingsViewModel();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <Screen>
      <DetailContent header={<SettingsHeader user={user} organisation={organisation} />}>
        <OfflineBanner behaviour="readable" />
        <RowCard title={t('settings.sections.account')}>
          <ListRow
            icon="account-outline"
            title={t('settings.name.title')}
            subtitle={user.displayName}
            hasChevron
            onPress={() => setSheetName('name')}
          />
          <ListRow
            icon="lock-outline"
            title={t('settings.password.title')}
            subtitle={t('settings.password.description')}
            hasChevron
            onPress={() => setSheetName('password')}
          />
        </RowCard>
        {user.role === 'admin' && organisation && (
          <RowCard title={t('settings.sections.organisation')}>
            <ListRow
              icon="domain"
              title={t('auth.setup.name')}
              subtitle={organisation.name}
              hasChevron
              onPress={() => setSheetName('organisation')}
            />
            <ListRow
              icon="earth"
              title={t('auth.timeZone.label')}
              subtitle={formatTimeZone(organisation.timeZone)}
              hasChevron
              onPress={() => setSheetName('organisation')}
            />
          </RowCard>
        )}
        <RowCard title={t('settings.sections.preferences')}>
          <ListRow
            icon="theme-light-dark"
            title={t('settings.theme')}
            subtitle={t(`settings.themes.${theme}`)}
            hasChevron
            onPress={() => setSheetName('theme')}
          />
          <ReminderSwitchRow />
          <ListRow
            icon="view-grid-outline"
            title={t('menu.title')}
            subtitle={t('settings.menuDescription')}
            hasChevron
            onPress={() => navigation.navigate('MenuSettings')}
          />
        </RowCard>
        <RowCard title={t('settings.sections.about')}>
          <ListRow
            icon="server-network-outline"
            iconTone="neutral"
            title={t('settings.server')}
            subtitle={serverAddress}
          />
          <ListRow
            icon="information-outline"
            iconTone="neutral"
            title={t('settings.appVersion')}
            subtitle={APP_VERSION}
          />
        </RowCard>
        <Button
          variant="secondary"
          icon="logout"
          label={t('settings.signOut.action')}
          isPending={confirmSignOut.isPending}
          onPress={confirmSignOut.run}
        />
      </DetailContent>
      {sheetName === 'name' && <NameSheet onClose={closeSheet} />}
      {sheetName === 'password' && <PasswordSheet onClose={closeSheet} />}
      {sheetName === 'organisation' && organisation && (
        <OrganisationSheet organisation={organisation} onClose={closeSheet} />
      )}
      {sheetName === 'theme' && (
        <OptionSheet
          title={t('settings.theme')}
          options={THEME_OPTIONS}
          value={theme}
          onChange={saveTheme.run}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
