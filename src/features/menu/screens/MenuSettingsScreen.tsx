import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  FlatHeader,
  OfflineBanner,
  Screen,
  TextButton,
  Typography,
} from '../../../shared/components';
import { useReorderGesture } from '../../../shared/hooks/useReorderGesture';
import { t } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { MenuEntryRow } from '../components/MenuEntryRow';
import { useMenuSettingsViewModel } from '../viewmodels/useMenuSettingsViewModel';

export function MenuSettingsScreen(): ReactElement {
  const { entries, moveEntry, setEntryVisible, resetMenu } = useMenuSettingsViewModel();
  const panGesture = useReorderGesture();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Screen>
      <FlatHeader
        title={t('menu.title')}
        accessory={<TextButton label={t('menu.reset')} onPress={resetMenu} />}
      />
      <ReorderableList
        data={entries}
        keyExtractor={entry => entry.id}
        onReorder={moveEntry}
        panGesture={panGesture}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <Column gap="md" style={styles.introduction}>
            <OfflineBanner behaviour="unavailable" />
            <Typography color="textSecondary">{t('menu.hint')}</Typography>
          </Column>
        }
        renderItem={({ item: entry, index }) => (
          <MenuEntryRow
            entry={entry}
            index={index}
            entryCount={entries.length}
            onReorder={moveEntry}
            onVisibilityChange={isVisible => setEntryVisible(entry.id, isVisible)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  introduction: { paddingVertical: spacing.md },
});
