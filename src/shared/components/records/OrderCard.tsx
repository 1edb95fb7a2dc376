import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { WorkOrder } from '../../api/types';
import { getAncestors } from '../../domain/objects';
import {
  countMarkedSteps,
  type DueWindow,
  getClosingInstant,
  getDueState,
} from '../../domain/orders';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../i18n';
import { formatDay, formatDueDate } from '../../i18n/formatDates';
import { formatOrderNumber, formatPath, joinDetails } from '../../i18n/formatRecords';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectObjects } from '../../store/selectors/objects';
import { selectDueWindow } from '../../store/selectors/session';
import { createStyles, radius, spacing, type Tone, useTheme } from '../../theme';
import { Avatar, Column, Icon, type IconName, Pill, Row, TouchableCard, Typography } from '..';
import { DUE_STATE_TONES, ORDER_STATUS_TONES } from './appearance';
import { OrderFlagPills, OrderStatusPill, WaitingPill } from './RecordPills';

function describeTiming(
  order: WorkOrder,
  dueWindow: DueWindow,
): { text: string; tone: Tone; icon: IconName } {
  const closedAt = getClosingInstant(order);
  if (closedAt) {
    return {
      text: `${t(`records.orderStatuses.${order.status}`)} ${formatDay(closedAt, dueWindow.today)}`,
      tone: ORDER_STATUS_TONES[order.status],
      icon: order.status === 'done' ? 'calendar-check-outline' : 'calendar-remove-outline',
    };
  }
  return {
    text: formatDueDate(order.dueDate, dueWindow.today),
    tone: DUE_STATE_TONES[getDueState(order.dueDate, dueWindow)],
    icon: 'calendar-clock-outline',
  };
}

function InsetBox({ title, detail }: { title: string; detail: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column fill style={styles.insetBox}>
      <Typography variant="label" numberOfLines={1}>
        {title}
      </Typography>
      <Typography variant="caption" color="textSecondary" numberOfLines={1}>
        {detail}
      </Typography>
    </Column>
  );
}

function ObjectAndLocation({ objectId }: { objectId: string }): ReactElement | null {
  const objects = useAppSelector(selectObjects);
  const isNarrowWindow = useIsNarrowWindow();
  const object = objects.get(objectId);
  if (!object) {
    return null;
  }
  const ancestors = getAncestors(objects, object);
  const parent = ancestors.at(-1);
  return (
    <Row>
      <InsetBox
        title={object.name}
        detail={joinDetails(object.code, isNarrowWindow && parent?.name)}
      />
      {parent && !isNarrowWindow && (
        <InsetBox title={parent.name} detail={formatPath(ancestors.slice(0, -1)) || parent.code} />
      )}
    </Row>
  );
}

function StepProgress({ order }: { order: WorkOrder }): ReactElement {
  const counts = { markedCount: countMarkedSteps(order), stepCount: order.stepResults.length };
  return (
    <Row gap="xs" accessible role="img" aria-label={t('records.stepProgress', counts)}>
      <Icon name="format-list-checks" size={16} />
      <Typography variant="caption" color="textSecondary">
        {counts.markedCount}/{counts.stepCount}
      </Typography>
    </Row>
  );
}

interface Props {
  order: WorkOrder;
  onPress: (orderId: string) => void;
  onLongPress?: (orderId: string) => void;
  /** If defined, the card is a checkbox with this state. */
  isSelected?: boolean;
}

export const OrderCard = memo(function OrderCard({
  order,
  onPress,
  onLongPress,
  isSelected,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const assignee = useRecord('users', order.assigneeId);
  const timing = describeTiming(order, useAppSelector(selectDueWindow));
  return (
    <TouchableCard
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={() => onPress(order.id)}
      onLongPress={onLongPress && (() => onLongPress(order.id))}
    >
      <View style={[styles.strip, { backgroundColor: tones[timing.tone].fill }]} />
      <Row align="flex-start">
        {isSelected === true && <Icon name="checkbox-marked" size={24} color="primary" />}
        {isSelected === false && <Icon name="checkbox-blank-outline" size={24} />}
        <Row fill wrap gap="xs">
          <Pill label={formatOrderNumber(order)} />
          {isNarrowWindow && <OrderStatusPill status={order.status} />}
          <OrderFlagPills order={order} />
          <WaitingPill recordId={order.id} />
        </Row>
        {!isNarrowWindow && <OrderStatusPill status={order.status} />}
      </Row>
      <Typography variant="cardTitle" numberOfLines={2}>
        {order.title}
      </Typography>
      <ObjectAndLocation objectId={order.objectId} />
      <Row>
        <Row fill gap="xs">
          <Icon name={timing.icon} size={16} color={timing.tone} />
          <Typography variant="label" color={timing.tone}>
            {timing.text}
          </Typography>
        </Row>
        {order.stepResults.length > 0 && <StepProgress order={order} />}
        {assignee && <Avatar name={assignee.displayName} size={28} />}
      </Row>
    </TouchableCard>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingLeft: spacing.lg },
  selectedCard: { borderColor: colors.link },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  insetBox: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
}));
