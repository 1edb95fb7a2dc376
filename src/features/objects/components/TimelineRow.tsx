import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment, IconTile, ListRow, Typography } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { createStyles, spacing } from '../../../shared/theme';
import type { TimelineItem } from '../domain/history';
import { describeEntry } from './describeEntry';
import { EntryPills } from './EntryPills';

interface Props {
  item: TimelineItem;
  isFirst: boolean;
  isLast: boolean;
  /** Shown between the entry's details and its pills. */
  children?: ReactNode;
}

export function TimelineRow({ item, isFirst, isLast, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const users = useAppSelector(state => state.replica.tables.users);
  const { entry, isFirstOfMonth, isLastOfMonth } = item;
  const { title, details, note, icon, tone } = describeEntry(entry, users);
  const pressHandlers = {
    order: () => navigation.navigate('OrderDetail', { orderId: entry.id }),
    event: () => navigation.navigate('EventDetail', { eventId: entry.id }),
    change: undefined,
  };
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} hasSeparator={false}>
      {isFirstOfMonth && (
        <Typography role="heading" variant="label" color="textSecondary" style={styles.month}>
          {format(entry.at, 'MMMM yyyy')}
        </Typography>
      )}
      <ListRow
        title={title}
        subtitle={details}
        isTextComplete={entry.type === 'change'}
        style={styles.row}
        onPress={pressHandlers[entry.type]}
        leading={
          <View style={styles.marker}>
            <IconTile icon={icon} tone={tone} />
            {!isLastOfMonth && <View style={styles.connector} />}
          </View>
        }
      >
        {!!note && (
          <Typography variant="caption" color="textSecondary" numberOfLines={4}>
            {note}
          </Typography>
        )}
        {children}
        <EntryPills entry={entry} />
      </ListRow>
    </CardSegment>
  );
}

const useStyles = createStyles(({ colors }) => ({
  month: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { alignItems: 'flex-start' },
  marker: { alignItems: 'center', alignSelf: 'stretch', gap: spacing.xs },
  connector: { flex: 1, width: 2, marginBottom: -spacing.sm, backgroundColor: colors.border },
}));
