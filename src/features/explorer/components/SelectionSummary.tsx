import type { ReactElement } from 'react';

import { Column, Icon, IconButton, Row, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useRecord } from '../../../shared/store/hooks';
import { createStyles, radius, spacing } from '../../../shared/theme';
import type { ObjectFilter } from '../domain/filtering';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { PrintLabelsButton } from './PrintLabelsButton';

/** "Tool · Active · in Workshop · Due in 30 days" */
function formatFilter(filter: ObjectFilter, locationName: string | undefined): string {
  const text = filter.text.trim();
  return joinDetails(
    ...filter.types.map(type => t(`records.objectTypes.${type}`)),
    ...filter.statuses.map(status => t(`records.objectStatuses.${status}`)),
    locationName && t('explorer.inParent', { name: locationName }),
    filter.dueWindow !== 'any' && t(`explorer.selection.dueSummaries.${filter.dueWindow}`),
    ...filter.calibrationStates.map(state => t(`records.calibrationStates.${state}`)),
    text && t('explorer.selection.quotedText', { text }),
  );
}

export function SelectionSummary({ selection }: { selection: SelectionViewModel }): ReactElement {
  const styles = useStyles();
  const { filter, savedSelection, clearFilter } = selection;
  const location = useRecord('objects', filter.locationId);
  return (
    <Row gap="xs" style={styles.summary}>
      <Icon name={savedSelection ? 'bookmark-outline' : 'filter-variant'} size={18} color="info" />
      <Column fill>
        <Typography variant="label" color="info" numberOfLines={2}>
          {savedSelection?.name ?? formatFilter(filter, location?.name)}
        </Typography>
      </Column>
      <PrintLabelsButton isIconOnly nodes={selection.matches} />
      <IconButton
        icon="close"
        color="info"
        label={t('explorer.selection.clear')}
        onPress={clearFilter}
      />
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  summary: {
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    backgroundColor: tones.info.tint,
  },
}));
