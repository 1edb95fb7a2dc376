import type { ReactElement, ReactNode } from 'react';

import {
  BottomBar,
  FlatHeader,
  OfflineBanner,
  Pill,
  Screen,
  ScrollContent,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { ImportKind } from '../domain/types';

interface Props {
  kind: ImportKind;
  /** The result has none. */
  stepNumber?: 1 | 2 | 3;
  footer?: ReactElement;
  children: ReactNode;
}

export function StepLayout({ kind, stepNumber, footer, children }: Props): ReactElement {
  return (
    <Screen>
      <FlatHeader
        title={t(`imports.titles.${kind}`)}
        leaveAction="close"
        accessory={stepNumber && <Pill label={t('imports.step', { stepNumber })} />}
      />
      <ScrollContent>
        <OfflineBanner behaviour={stepNumber ? 'unavailable' : 'readable'} />
        {children}
      </ScrollContent>
      {footer && <BottomBar>{footer}</BottomBar>}
    </Screen>
  );
}
