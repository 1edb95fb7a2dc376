import type { ReactElement } from 'react';

import { FileStep } from '../components/FileStep';
import { MappingStep } from '../components/MappingStep';
import { PreviewStep } from '../components/PreviewStep';
import { ResultStep } from '../components/ResultStep';
import type { Upload } from '../domain/types';
import { useFileViewModel } from '../viewmodels/useFileViewModel';
import { useImportViewModel } from '../viewmodels/useImportViewModel';

interface UploadStepsProps {
  upload: Upload;
  onRestart: () => void;
}

function UploadSteps({ upload, onRestart }: UploadStepsProps): ReactElement {
  const viewModel = useImportViewModel(upload);
  if (viewModel.result) {
    return <ResultStep viewModel={viewModel} result={viewModel.result} onRestart={onRestart} />;
  }
  if (viewModel.preview) {
    return <PreviewStep viewModel={viewModel} preview={viewModel.preview} />;
  }
  return <MappingStep viewModel={viewModel} onRestart={onRestart} />;
}

export function ImportScreen(): ReactElement {
  const viewModel = useFileViewModel();
  return viewModel.upload ? (
    <UploadSteps upload={viewModel.upload} onRestart={viewModel.clearUpload} />
  ) : (
    <FileStep viewModel={viewModel} />
  );
}
