import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column, ProgressBar, Row, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useForegroundColor } from '../../../shared/theme';

/** For work on the server, which reports no progress. */
export function IndeterminateProgress({ label }: { label: string }): ReactElement {
  return (
    <Row accessible role="progressbar" aria-label={label} aria-live="polite" justify="center">
      <ActivityIndicator aria-hidden color={useForegroundColor('primary')} />
      <Typography variant="bodyStrong" color="textSecondary">
        {label}
      </Typography>
    </Row>
  );
}

export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  if (fraction >= 1) {
    return <IndeterminateProgress label={t('imports.file.reading')} />;
  }
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Typography variant="bodyStrong" color="textSecondary">
          {t('imports.file.uploading')}
        </Typography>
        <Typography variant="bodyStrong">
          {t('imports.file.percent', { percent: Math.floor(fraction * 100) })}
        </Typography>
      </Row>
      <ProgressBar label={t('imports.file.uploading')} fraction={fraction} />
    </Column>
  );
}
