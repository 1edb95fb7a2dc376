import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MaintenanceObject } from '../../../../shared/api/types';
import { Chip, Icon } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { useOpenObject } from '../../viewmodels/useOpenObject';

interface Props {
  path: readonly MaintenanceObject[];
  onSelect: (objectId: string | null) => void;
}

/** An ancestor's chip goes up to it. The chip of the last object in `path` opens its detail. */
export function Breadcrumb({ path, onSelect }: Props): ReactElement {
  const openObject = useOpenObject();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
      >
        <View style={styles.item}>
          <Chip
            icon="home-outline"
            label={t('explorer.navigator.root')}
            isSelected={path.length === 0}
            onPress={() => onSelect(null)}
          />
        </View>
        {path.map(object => (
          <Fragment key={object.id}>
            <Icon name="chevron-right" size={18} />
            <View style={styles.item}>
              {object === path.at(-1) ? (
                <Chip
                  isSelected
                  icon="information-outline"
                  label={object.name}
                  aria-label={t('explorer.navigator.openDetail', { name: object.name })}
                  onPress={() => openObject(object)}
                />
              ) : (
                <Chip label={object.name} onPress={() => onSelect(object.id)} />
              )}
            </View>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  item: { maxWidth: 200 },
});
