import type { ReactElement } from 'react';

import {
  Banner,
  BottomBar,
  Button,
  ProgressBar,
  Row,
  Typography,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';
import { isRunnable } from '../domain/definition';
import type { NamedDefinition } from '../domain/types';
import { type ExportProgress, useReportExport } from '../viewmodels/useReportExport';

const EXPORT_BUTTONS = [
  { format: 'pdf', icon: 'file-pdf-box', variant: 'secondary' },
  { format: 'xlsx', icon: 'export-variant', fill: true },
] as const;

function ExportStatus({ fraction }: ExportProgress): ReactElement {
  const label = t(`reports.export.${fraction === undefined ? 'preparing' : 'downloading'}`);
  return (
    <>
      <Typography aria-live="polite" variant="caption" color="textSecondary">
        {label}
      </Typography>
      {fraction !== undefined && <ProgressBar label={label} fraction={fraction} />}
    </>
  );
}

export function ExportBar({ definition }: { definition: NamedDefinition }): ReactElement {
  const { startExport, progress } = useReportExport(definition);
  const isOnline = useAppSelector(selectIsOnline);
  const canStartExport = isOnline && isRunnable(definition) && !progress;
  return (
    <BottomBar>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('common.needsConnection')} />
      )}
      {progress && <ExportStatus {...progress} />}
      <Row align="stretch">
        {EXPORT_BUTTONS.map(({ format, ...appearance }) => (
          <Button
            key={format}
            {...appearance}
            label={t(`reports.export.${format}`)}
            isPending={progress?.format === format}
            isDisabled={!canStartExport && progress?.format !== format}
            onPress={() => startExport(format)}
          />
        ))}
      </Row>
    </BottomBar>
  );
}
