import type { ReactElement } from 'react';

import { Column, ErrorState, IconTile, Screen } from '../shared/components';
import { t } from '../shared/i18n';
import { describeError } from '../shared/i18n/errors';
import type { StartupTask } from './useStartupTask';

/** Shown while stored data loads, and if it cannot be loaded. */
export function StartupScreen({ error, retry }: StartupTask): ReactElement {
  return (
    <Screen>
      <Column fill justify="center">
        {error ? (
          <ErrorState message={describeError(error)} onRetry={retry} />
        ) : (
          <Column accessible role="progressbar" aria-label={t('common.loading')} align="center">
            <IconTile isFilled icon="wrench-clock" size={72} />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
