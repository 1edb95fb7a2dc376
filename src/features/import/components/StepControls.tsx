import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Button, Row, Typography } from '../../../shared/components';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import type { ImportViewModel } from '../viewmodels/useImportViewModel';

interface Props {
  viewModel: ImportViewModel;
  nextLabel: string;
  /** Disables the main button, and is shown above it. */
  disabledReason?: string | null;
  onNext: () => void;
  onBack: () => void;
}

export function StepControls({
  viewModel,
  nextLabel,
  disabledReason,
  onNext,
  onBack,
}: Props): ReactElement {
  const { failure, sheet } = viewModel;
  const isLoading = viewModel.loadPreview.isPending;
  const isFocused = useIsFocused();
  const navigation = useAppNavigation();
  // Enabling it again after loading would give it precedence over a sheet that has opened.
  useBackHandler(isLoading ? navigation.goBack : onBack, isFocused);
  const statusText = isLoading
    ? t('imports.preview.checking', { count: sheet.rowCount })
    : disabledReason;
  return (
    <>
      {failure && <Banner tone="danger" message={failure.message} />}
      {!failure && !!statusText && (
        <Typography aria-live="polite" variant="caption" color="textSecondary" isCentered>
          {statusText}
        </Typography>
      )}
      <Row>
        <Button
          variant="secondary"
          label={t('common.back')}
          isDisabled={isLoading}
          onPress={onBack}
        />
        <Button
          fill
          label={nextLabel}
          isPending={isLoading}
          isDisabled={!!disabledReason}
          onPress={onNext}
        />
      </Row>
    </>
  );
}
