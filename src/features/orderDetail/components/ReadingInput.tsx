import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import {
  BareInput,
  Column,
  FieldError,
  IconButton,
  INPUT_KINDS,
  Row,
  TextButton,
  Typography,
  useFieldStyles,
} from '../../../shared/components';
import { InstrumentField } from '../../../shared/components/resources';
import { useLeaveConfirmation } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { type ReadingParams, useReadingViewModel } from '../viewmodels/useReadingViewModel';

/** Takes the value of a measurement step in its row. For a marked step it shows only unsaved text. */
export function ReadingInput({
  ref,
  ...params
}: ReadingParams & { ref: Ref<TextInput> }): ReactElement | null {
  const fieldStyles = useFieldStyles();
  const { valueField, instrumentField, hasUnsavedValue, save } = useReadingViewModel(params);
  const [isInstrumentRequested, setIsInstrumentRequested] = useState(false);
  useLeaveConfirmation(hasUnsavedValue);
  const { text: step, measurement, done } = params.step;
  if (done && !hasUnsavedValue) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.container}>
      <Row>
        <View style={[fieldStyles.box, styles.box, !!valueField.error && fieldStyles.invalid]}>
          <BareInput
            ref={ref}
            {...INPUT_KINDS.signedDecimal}
            aria-label={t('orderDetail.checklist.reading', { step })}
            placeholder={t('orderDetail.checklist.readingPlaceholder')}
            returnKeyType="done"
            value={valueField.value}
            onChangeText={valueField.onChange}
            onSubmitEditing={() => save.run()}
          />
          <Typography color="textSecondary">{measurement?.unit}</Typography>
        </View>
        <IconButton
          variant="outlined"
          icon="check"
          label={t('orderDetail.checklist.saveReading', { step })}
          onPress={save.run}
        />
      </Row>
      <FieldError message={valueField.error} />
      {isInstrumentRequested || instrumentField.value !== null ? (
        <InstrumentField {...instrumentField} />
      ) : (
        <TextButton
          label={t('orderDetail.checklist.addInstrument')}
          onPress={() => setIsInstrumentRequested(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: 52, paddingRight: spacing.md, paddingBottom: spacing.md },
  box: { flex: 1, paddingRight: spacing.md },
});
