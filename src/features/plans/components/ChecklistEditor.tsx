import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  NestedReorderableList,
  type ReorderableListReorderEvent,
  reorderItems,
} from 'react-native-reorderable-list';

import {
  type FieldBinding,
  FieldError,
  IconButton,
  ListRow,
  RowCard,
  TextButton,
  Typography,
} from '../../../shared/components';
import { DragHandle } from '../../../shared/components/controls/DragHandle';
import { useReorderGesture } from '../../../shared/hooks/useReorderGesture';
import { t } from '../../../shared/i18n';
import { createStyles, spacing } from '../../../shared/theme';
import { MAX_STEP_COUNT, type PlanStep } from '../domain/stepForm';
import { formatStepMeasurement } from './formatStep';
import { StepFormSheet } from './StepFormSheet';

export function ChecklistEditor({
  value: steps,
  onChange,
  error,
}: FieldBinding<PlanStep[]>): ReactElement {
  const styles = useStyles();
  const panGesture = useReorderGesture();
  const [editor, setEditor] = useState<{ index?: number } | null>(null);
  const editedIndex = editor?.index ?? steps.length;

  function moveStep({ from, to }: ReorderableListReorderEvent): void {
    onChange(reorderItems(steps, from, to));
  }

  function saveStep(step: PlanStep): void {
    onChange([...steps.slice(0, editedIndex), step, ...steps.slice(editedIndex + 1)]);
  }

  function renderStep({ item: step, index }: { item: PlanStep; index: number }): ReactElement {
    return (
      <View style={[styles.step, index > 0 && styles.separatedStep]}>
        <DragHandle
          itemName={step.text}
          index={index}
          itemCount={steps.length}
          onReorder={moveStep}
        />
        <ListRow
          title={step.text}
          subtitle={formatStepMeasurement(step)}
          style={styles.stepText}
          onPress={() => setEditor({ index })}
        />
        <IconButton
          icon="close"
          label={t('plans.step.remove', { text: step.text })}
          onPress={() => onChange(steps.filter(({ id }) => id !== step.id))}
        />
      </View>
    );
  }

  return (
    <>
      <RowCard
        title={t('plans.checklist')}
        icon="format-list-checks"
        summary={<FieldError message={error} />}
        accessory={
          steps.length < MAX_STEP_COUNT && (
            <TextButton label={t('plans.step.add')} onPress={() => setEditor({})} />
          )
        }
      >
        {steps.length === 0 ? (
          <Typography color="textSecondary" style={styles.emptyText}>
            {t('plans.step.empty')}
          </Typography>
        ) : (
          <NestedReorderableList
            data={steps}
            keyExtractor={step => step.id}
            renderItem={renderStep}
            onReorder={moveStep}
            panGesture={panGesture}
            scrollEnabled={false}
            initialNumToRender={steps.length}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </RowCard>
      {editor && (
        <StepFormSheet
          step={steps[editedIndex]}
          stepNumber={editedIndex + 1}
          onSave={saveStep}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  separatedStep: { borderTopWidth: 1, borderColor: colors.border },
  stepText: { flex: 1, paddingHorizontal: 0 },
  emptyText: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
