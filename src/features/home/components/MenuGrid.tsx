import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Column,
  IconTile,
  Row,
  TileGrid,
  TouchableCard,
  Typography,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { MenuEntry } from '../../../shared/navigation/menu';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectMenuSummary, selectVisibleMenu } from '../viewmodels/homeSelectors';

function MenuTile({ entry }: { entry: MenuEntry }): ReactElement {
  const navigation = useAppNavigation();
  const summary = useAppSelector(state => selectMenuSummary(state, entry.id));
  const title = t(`home.menuEntries.${entry.id}`);
  return (
    <TouchableCard
      role="menuitem"
      aria-label={title}
      accessibilityHint={summary}
      style={styles.tile}
      onPress={() => navigation.navigate(entry.routeName)}
    >
      <Row>
        <IconTile isFilled icon={entry.icon} />
        <Column fill>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {summary}
          </Typography>
        </Column>
      </Row>
    </TouchableCard>
  );
}

export function MenuGrid(): ReactElement {
  const entries = useAppSelector(selectVisibleMenu);
  if (entries.length === 0) {
    return <Banner message={t('home.emptyMenu')} />;
  }
  return (
    <TileGrid role="menu" aria-label={t('home.menu')}>
      {entries.map(entry => (
        <MenuTile key={entry.id} entry={entry} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', minHeight: 74, paddingRight: 0 },
});
