import { usePreventRemove } from '@react-navigation/native';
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
import { useDiscardConfirmation } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { type ReadingParams, useReadingViewModel } from '../viewmodels/useReadingViewModel';

/** Takes the value of a measurement step inside its checklist row. */
export function ReadingInput({
  ref,
  ...params
}: ReadingParams & { ref: Ref<TextInput> }): ReactElement {
  const fieldStyles = useFieldStyles();
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { valueField, instrumentField, hasUnsavedValue, save } = useReadingViewModel(params);
  const [isInstrumentShown, setIsInstrumentShown] = useState(instrumentField.value !== null);
  usePreventRemove(hasUnsavedValue, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
  const { text: step, measurement } = params.step;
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
      {isInstrumentShown ? (
        <InstrumentField {...instrumentField} />
      ) : (
        <TextButton
          label={t('orderDetail.checklist.addInstrument')}
          onPress={() => setIsInstrumentShown(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: 52, paddingRight: spacing.md, paddingBottom: spacing.md },
  box: { flex: 1, paddingRight: spacing.md },
});
