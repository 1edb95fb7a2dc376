import { memo, type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Resource, StepResult } from '../../../shared/api/types';
import { Icon, IconButton, ListRow, Row } from '../../../shared/components';
import { OutOfLimitPill } from '../../../shared/components/records/RecordPills';
import { formatLimits, formatQuantity } from '../../../shared/components/resources';
import { getFirstName } from '../../../shared/domain/text';
import { useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { formatDay, formatTimeOrDay } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectResourcesOfParent } from '../../../shared/store/selectors/resources';
import { createStyles, radius, spacing, useTheme } from '../../../shared/theme';
import { changeStep } from '../services/orderOperations';
import type { StepParams } from '../viewmodels/useStepForm';
import { ReadingInput } from './ReadingInput';
import { StepSheet } from './StepSheet';

const OUTCOME_APPEARANCES = {
  ok: { icon: 'check-bold', tone: 'success' },
  not_ok: { icon: 'close-thick', tone: 'danger' },
  not_applicable: { icon: 'minus-thick', tone: 'neutral' },
} as const;

function OutcomeMark({ outcome }: Pick<StepResult, 'outcome'>): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  if (outcome === null) {
    return <View style={[styles.mark, styles.emptyMark]} />;
  }
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  return (
    <View style={[styles.mark, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} color="onPrimary" />
    </View>
  );
}

function describeMeasurement(
  { measurement, previousReading, done }: StepResult,
  reading: Resource | undefined,
): string {
  if (!measurement) {
    return '';
  }
  return joinDetails(
    reading?.measuredValue && formatQuantity(reading.measuredValue, reading.unit),
    formatLimits(reading ?? measurement),
    !done &&
      previousReading &&
      t('orderDetail.checklist.previousReading', {
        reading: formatQuantity(previousReading.value, measurement.unit),
        date: formatDay(previousReading.recordedAt),
      }),
  );
}

interface Props extends StepParams {
  isReadOnly: boolean;
}

/** Applying the queue rebuilds each queued step, so steps are compared by value. */
function arePropsEqual(
  { step, ...others }: Props,
  { step: nextStep, ...nextOthers }: Props,
): boolean {
  return shallowEqual(step, nextStep) && shallowEqual(others, nextOthers);
}

export const StepRow = memo(function StepRow({ isReadOnly, ...params }: Props): ReactElement {
  const { orderId, step } = params;
  const styles = useStyles();
  const session = useSession();
  const inputRef = useRef<TextInput>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const markingUser = useRecord('users', step.markedBy);
  const reading = useAppSelector(state =>
    selectResourcesOfParent(state, orderId).find(({ stepId }) => stepId === step.id),
  );
  const toggleStep = useAction(() =>
    changeStep(session, orderId, { stepId: step.id, outcome: step.done ? null : 'ok' }),
  );
  const acceptsReading = step.measurement !== null && !isReadOnly;
  const needsReading = acceptsReading && !step.done;

  const details = joinDetails(
    step.outcome !== null && step.outcome !== 'ok' && t(`records.stepOutcomes.${step.outcome}`),
    describeMeasurement(step, reading),
    step.note,
    markingUser &&
      step.markedAt &&
      `${getFirstName(markingUser.displayName)}, ${formatTimeOrDay(step.markedAt)}`,
  );
  return (
    <>
      <Row style={styles.row}>
        <ListRow
          role="checkbox"
          aria-label={step.text}
          aria-checked={step.done}
          accessibilityHint={details}
          disabled={isReadOnly}
          title={step.text}
          subtitle={details}
          isTextComplete
          leading={<OutcomeMark outcome={step.outcome} />}
          style={styles.checkbox}
          onPress={needsReading ? () => inputRef.current?.focus() : toggleStep.run}
        >
          {reading?.outOfLimit && (
            <Row style={styles.flags}>
              <OutOfLimitPill />
            </Row>
          )}
        </ListRow>
        {!isReadOnly && (
          <IconButton
            icon={step.note ? 'note-text-outline' : 'note-plus-outline'}
            color={step.note ? 'primary' : undefined}
            label={t('orderDetail.checklist.editStep', { step: step.text })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {acceptsReading && <ReadingInput ref={inputRef} {...params} storedResource={reading} />}
      {isSheetOpen && <StepSheet {...params} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}, arePropsEqual);

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 0 },
  checkbox: { flex: 1 },
  flags: { marginTop: spacing.xs },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: radius.pill,
  },
  emptyMark: { borderWidth: 2, borderColor: colors.controlOutline },
}));
