import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  ListRow,
  type Option,
  RowCard,
  SegmentedControl,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';
import { MAX_FILE_SIZE_MB } from '../domain/fileSize';
import type { ImportKind } from '../domain/types';
import type { FileViewModel } from '../viewmodels/useFileViewModel';
import { UploadProgress } from './Progress';
import { StepLayout } from './StepLayout';
import { SummaryCard } from './SummaryCard';

const KIND_OPTIONS: Option<ImportKind>[] = [
  { value: 'objects', label: t('imports.kinds.objects') },
  { value: 'plans', label: t('imports.kinds.plans') },
];

interface Props {
  viewModel: FileViewModel;
}

function FileActions({ viewModel }: Props): ReactElement {
  const { failure, chooseFile, shareTemplate } = viewModel;
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      {failure && <Banner tone="danger" title={failure.fileName} message={failure.message} />}
      <Button
        icon="file-upload-outline"
        label={t('imports.file.choose')}
        isDisabled={!isOnline}
        isPending={chooseFile.isPending}
        onPress={chooseFile.run}
      />
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('imports.file.downloadTemplate')}
        isDisabled={!isOnline}
        isPending={shareTemplate.isPending}
        onPress={shareTemplate.run}
      />
    </>
  );
}

export function FileStep({ viewModel }: Props): ReactElement {
  const { kind, progress } = viewModel;
  if (progress) {
    return (
      <StepLayout kind={kind} stepNumber={1}>
        <SummaryCard icon="file-upload-outline" title={progress.fileName}>
          <UploadProgress fraction={progress.fraction} />
        </SummaryCard>
      </StepLayout>
    );
  }
  return (
    <StepLayout kind={kind} stepNumber={1} footer={<FileActions viewModel={viewModel} />}>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={viewModel.setKind} />
      <SummaryCard
        icon={kind === 'objects' ? 'file-tree-outline' : 'calendar-sync-outline'}
        title={t(`imports.file.${kind}.title`)}
        message={t(`imports.file.${kind}.message`)}
      />
      <RowCard>
        <ListRow
          icon="file-table-outline"
          title={t('imports.file.formats.title')}
          subtitle={t('imports.file.formats.message', { maxSize: MAX_FILE_SIZE_MB })}
        />
        <ListRow
          icon="eye-check-outline"
          title={t('imports.file.preview.title')}
          subtitle={t('imports.file.preview.message')}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('imports.file.repeatable.title')}
          subtitle={t('imports.file.repeatable.message')}
        />
      </RowCard>
    </StepLayout>
  );
}
