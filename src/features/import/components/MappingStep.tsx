import type { ReactElement } from 'react';

import {
  Card,
  Column,
  ListRow,
  OptionField,
  RowCard,
  Typography,
} from '../../../shared/components';
import { useDiscardConfirmation } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ImportViewModel } from '../viewmodels/useImportViewModel';
import { ColumnField } from './ColumnField';
import { DateQuestionSheet } from './DateQuestionSheet';
import { OptionsCard } from './OptionCards';
import { StepControls } from './StepControls';
import { StepLayout } from './StepLayout';

interface Props {
  viewModel: ImportViewModel;
}

function SheetCard({ viewModel }: Props): ReactElement {
  const sheetOptions = viewModel.upload.sheets.map(({ name, rowCount }) => ({
    value: name,
    label: name,
    description: t('imports.rowCount', { count: rowCount }),
  }));
  return (
    <Card>
      <OptionField
        label={t('imports.mapping.sheet')}
        options={sheetOptions}
        value={viewModel.sheet.name}
        onChange={viewModel.selectSheet}
      />
    </Card>
  );
}

function ColumnsCard({ viewModel }: Props): ReactElement {
  const { upload, sheet, options, changeOptions, failure } = viewModel;
  return (
    <Card icon="table-column" title={t('imports.mapping.heading')}>
      <Typography variant="caption" color="textSecondary">
        {t('imports.mapping.instruction')}
      </Typography>
      {upload.targetFields.map(field => (
        <ColumnField
          key={field.key}
          field={field}
          columns={sheet.columns}
          value={options.mapping[field.key] ?? null}
          error={failure?.fields[`mapping.${field.key}`]?.[0]}
          onChange={index => changeOptions({ mapping: { ...options.mapping, [field.key]: index } })}
        />
      ))}
    </Card>
  );
}

export function MappingStep({
  viewModel,
  onRestart,
}: Props & { onRestart: () => void }): ReactElement {
  const { upload, sheet, loadPreview, dateQuestion } = viewModel;
  const confirmDiscard = useDiscardConfirmation();
  const footer = (
    <StepControls
      viewModel={viewModel}
      nextLabel={t('imports.mapping.showPreview')}
      onNext={() => loadPreview.run({})}
      onBack={() => confirmDiscard(onRestart)}
    />
  );
  return (
    <StepLayout kind={upload.kind} stepNumber={2} footer={footer}>
      <Column gap="md" pointerEvents={loadPreview.isPending ? 'none' : 'auto'}>
        <RowCard>
          <ListRow
            icon="file-table-outline"
            title={upload.fileName}
            subtitle={t('imports.rowCount', { count: sheet.rowCount })}
          />
        </RowCard>
        {upload.sheets.length > 1 && <SheetCard viewModel={viewModel} />}
        <ColumnsCard viewModel={viewModel} />
        <OptionsCard viewModel={viewModel} />
      </Column>
      {dateQuestion && (
        <DateQuestionSheet
          question={dateQuestion}
          onAnswer={dateOrder => loadPreview.run({ dateOrder })}
          onClose={viewModel.closeDateQuestion}
        />
      )}
    </StepLayout>
  );
}
