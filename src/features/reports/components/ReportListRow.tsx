import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardHeading,
  CardSegment,
  Column,
  IconButton,
  ListRow,
  Row,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import type { ReportListItem } from '../viewmodels/useReportsViewModel';
import { CHART_ICONS } from './appearance';

interface Props {
  item: ReportListItem;
  /** The first row of a section also shows the section's heading. */
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: () => void;
}

export function ReportListRow({ item, isFirst, isLast, onOpenMenu }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { id, section, definition, description } = item;
  const isTemplate = section === 'templates';
  const routeParams = isTemplate ? { templateId: id } : { starterKey: id };
  return (
    <Column gap="sm" style={isLast && styles.sectionEnd}>
      {isFirst && <CardHeading title={t(`reports.sections.${section}`)} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Row gap="xs">
          <ListRow
            title={definition.name}
            subtitle={description}
            icon={CHART_ICONS[definition.chart]}
            hasChevron={!isTemplate}
            style={styles.link}
            onPress={() => navigation.navigate('ReportBuilder', routeParams)}
          />
          {isTemplate && (
            <IconButton
              icon="dots-horizontal"
              label={t('reports.templates.actions', { name: definition.name })}
              onPress={onOpenMenu}
            />
          )}
        </Row>
      </CardSegment>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
  sectionEnd: { paddingBottom: spacing.lg },
});
