import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button, MultiChipField, OptionSheet, Sheet } from '../../../../shared/components';
import { ObjectPickerSheet } from '../../../../shared/components/records/ObjectPicker';
import {
  BoundTextField,
  FormSheet,
  optionalNameRule,
  useSubmitForm,
} from '../../../../shared/forms';
import { t } from '../../../../shared/i18n';
import type { FilterValue, ReportFilter } from '../../domain/types';
import { CodesFilterSheet, ObjectsFilterSheet, UsersFilterSheet } from './RecordFilterSheets';

const FLAG_OPTIONS = {
  boolean: [
    { value: 'true', label: t('reports.yes') },
    { value: 'false', label: t('reports.no') },
    { value: 'unset', label: t('reports.filters.either') },
  ],
  switch: [
    { value: 'true', label: t('reports.yes') },
    { value: 'unset', label: t('reports.no') },
  ],
};

const textSchema = z.object({ text: optionalNameRule });

/** Reports cover the past, so retired objects can be chosen too. */
const includeEveryObject = (): boolean => true;

interface Props {
  filter: ReportFilter;
  value: FilterValue | undefined;
  onChange: (value: FilterValue | null) => void;
  onClose: () => void;
}

function TextFilterSheet({ filter, value = '', onChange, onClose }: Props): ReactElement {
  const form = useSubmitForm({
    schema: textSchema,
    defaultValues: { text: String(value) },
    save: async ({ text }) => onChange(text),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={filter.label}
      submitLabel={t('reports.filters.apply')}
      onClose={onClose}
    >
      <BoundTextField
        form={form}
        name="text"
        icon="magnify"
        label={t('reports.filters.contains')}
        submitsOnReturn
      />
    </FormSheet>
  );
}

/** Edits the value of one filter, with the control that its `input` asks for. */
export function FilterSheet(props: Props): ReactElement | null {
  const { filter, value, onChange, onClose } = props;
  const sheetProps = { title: filter.label, onChange, onClose };
  const values = Array.isArray(value) ? value : [];
  switch (filter.input) {
    case 'text':
      return <TextFilterSheet {...props} />;
    case 'objects':
      return <ObjectsFilterSheet {...sheetProps} value={values} />;
    case 'users':
      return <UsersFilterSheet {...sheetProps} value={values} />;
    case 'codes':
      return (
        filter.codeList && (
          <CodesFilterSheet {...sheetProps} list={filter.codeList} value={values} />
        )
      );
    case 'location':
      return (
        <ObjectPickerSheet
          {...sheetProps}
          isClearable
          isListed={includeEveryObject}
          value={typeof value === 'string' ? value : null}
        />
      );
    case 'boolean':
    case 'switch':
      return (
        <OptionSheet
          {...sheetProps}
          options={FLAG_OPTIONS[filter.input]}
          value={String(value ?? 'unset')}
          onChange={option => onChange(option === 'unset' ? null : option === 'true')}
        />
      );
    case 'choices':
      return (
        <Sheet
          title={filter.label}
          footer={<Button label={t('reports.done')} onPress={onClose} />}
          onClose={onClose}
        >
          <MultiChipField
            label={t('reports.filters.anyOf')}
            options={filter.choices}
            value={values}
            onChange={onChange}
          />
        </Sheet>
      );
  }
}
