import type { ReactElement } from 'react';

import { Banner, Button } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import type { ImportResult } from '../domain/types';
import type { ImportViewModel } from '../viewmodels/useImportViewModel';
import { IndeterminateProgress } from './Progress';
import { RowCounts } from './RowCounts';
import { RowErrorsCard } from './RowErrorsCard';
import { StepLayout } from './StepLayout';
import { SummaryCard } from './SummaryCard';

interface Props {
  viewModel: ImportViewModel;
  result: ImportResult;
  onRestart: () => void;
}

export function ResultStep({ viewModel, result, onRestart }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { kind, fileName } = viewModel.upload;
  const footer = (
    <>
      {viewModel.isSyncing && <IndeterminateProgress label={t('imports.result.syncing')} />}
      <Button
        label={t(`imports.result.open.${kind}`)}
        onPress={() => navigation.popTo(kind === 'objects' ? 'ObjectExplorer' : 'Plans')}
      />
      <Button variant="secondary" label={t('imports.result.importAnother')} onPress={onRestart} />
    </>
  );
  return (
    <StepLayout kind={kind} footer={footer}>
      <SummaryCard
        icon="check-circle-outline"
        tone="success"
        title={t('imports.result.title')}
        message={fileName}
      />
      <RowCounts isCommitted result={result} />
      {result.createdParentCount > 0 && (
        <Banner
          tone="info"
          message={t('imports.result.createdParents', { count: result.createdParentCount })}
        />
      )}
      {result.dueOrderCount > 0 && (
        <Banner
          tone="info"
          icon="clipboard-clock-outline"
          message={t('imports.result.dueOrders', { count: result.dueOrderCount })}
        />
      )}
      <RowErrorsCard result={result} />
    </StepLayout>
  );
}
