import type { ReactElement } from 'react';

import { Banner } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { countRowsToWrite, findCommitBlocker } from '../domain/preview';
import type { ImportResult } from '../domain/types';
import type { ImportViewModel } from '../viewmodels/useImportViewModel';
import { DecisionsCard } from './OptionCards';
import { PlanPreviewCard, TreePreviewCard } from './PreviewEntries';
import { IndeterminateProgress } from './Progress';
import { RowCounts } from './RowCounts';
import { RowErrorsCard } from './RowErrorsCard';
import { StepControls } from './StepControls';
import { StepLayout } from './StepLayout';
import { SummaryCard } from './SummaryCard';

interface Props {
  viewModel: ImportViewModel;
  preview: ImportResult;
}

export function PreviewStep({ viewModel, preview }: Props): ReactElement {
  const { upload, options, commitImport } = viewModel;
  if (commitImport.isPending) {
    return (
      <StepLayout kind={upload.kind} stepNumber={3}>
        <SummaryCard
          icon="database-import-outline"
          title={upload.fileName}
          message={t('imports.commit.duration')}
        >
          <IndeterminateProgress label={t('imports.commit.importing')} />
        </SummaryCard>
      </StepLayout>
    );
  }
  const blocker = findCommitBlocker(preview, options);
  const footer = (
    <StepControls
      viewModel={viewModel}
      nextLabel={t('imports.preview.confirm', { count: countRowsToWrite(preview) })}
      disabledReason={blocker && t(`imports.preview.${blocker}`)}
      onNext={commitImport.run}
      onBack={viewModel.closePreview}
    />
  );
  return (
    <StepLayout kind={upload.kind} stepNumber={3} footer={footer}>
      <RowCounts result={preview} />
      {upload.kind === 'plans' && (
        <Banner
          tone={preview.dueOrderCount > 0 ? 'warning' : 'neutral'}
          icon="clipboard-clock-outline"
          message={t('imports.preview.dueOrders', { count: preview.dueOrderCount })}
        />
      )}
      {preview.generatedCodeCount > 0 && (
        <Banner
          tone="info"
          message={t('imports.preview.generatedCodes', { count: preview.generatedCodeCount })}
        />
      )}
      <DecisionsCard viewModel={viewModel} preview={preview} />
      <RowErrorsCard result={preview} />
      {preview.tree.length > 0 && <TreePreviewCard entries={preview.tree} />}
      {preview.plans.length > 0 && <PlanPreviewCard entries={preview.plans} />}
    </StepLayout>
  );
}
