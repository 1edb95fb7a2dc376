import type { ReactElement } from 'react';

import type { Schemas } from '../../../shared/api/types';
import { type FieldBinding, PickerField, PickerRow, PickerSheet } from '../../../shared/components';
import { normalizeSearchText } from '../../../shared/domain/text';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';

interface ColumnChoice {
  id: string;
  index: number | null;
  title: string;
  samples?: string;
}

const NO_COLUMN: ColumnChoice = {
  id: 'none',
  index: null,
  title: t('imports.mapping.notImported'),
};

function buildChoice({ index, letter, name, sampleValues }: Schemas['ImportColumn']): ColumnChoice {
  const values = joinDetails(...sampleValues).replace(/\s+/g, ' ');
  return {
    id: letter,
    index,
    title: t('imports.column', { name, letter }),
    samples: values ? t('imports.mapping.samples', { values }) : t('imports.mapping.noSamples'),
  };
}

function getSearchText({ title, samples }: ColumnChoice): string {
  return normalizeSearchText(joinDetails(title, samples));
}

interface Props extends FieldBinding<number | null> {
  field: Schemas['ImportField'];
  columns: Schemas['ImportColumn'][];
}

/** Chooses the index of the column that fills `field`, and shows that column's sample values. */
export function ColumnField({ field, columns, value, onChange, error }: Props): ReactElement {
  const selectedColumn = columns.find(({ index }) => index === value);
  const selectedChoice = selectedColumn && buildChoice(selectedColumn);
  const fieldHint = field.isRequired
    ? t('imports.mapping.requiredHint', { hint: field.hint })
    : field.hint;
  return (
    <PickerField
      label={field.title}
      valueText={selectedChoice?.title}
      placeholder={NO_COLUMN.title}
      hint={selectedChoice?.samples ?? fieldHint}
      error={error}
      renderPicker={closePicker => (
        <PickerSheet
          title={field.title}
          items={[NO_COLUMN, ...columns.map(buildChoice)]}
          getSearchText={getSearchText}
          onClose={closePicker}
          renderRow={choice => (
            <PickerRow
              title={choice.title}
              subtitle={choice.samples}
              isSelected={choice.index === value}
              onPress={() => {
                closePicker();
                onChange(choice.index);
              }}
            />
          )}
        />
      )}
    />
  );
}
