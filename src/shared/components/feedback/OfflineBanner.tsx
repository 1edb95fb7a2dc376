import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/session';
import { Banner } from './Banner';

/** What the screen does without a connection. */
export type OfflineBehaviour = 'readable' | 'queued' | 'unavailable';

export function OfflineBanner({ behaviour }: { behaviour: OfflineBehaviour }): ReactElement | null {
  if (useAppSelector(selectIsOnline)) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      tone={behaviour === 'unavailable' ? 'warning' : 'neutral'}
      message={t(`common.offline.${behaviour}`)}
    />
  );
}
