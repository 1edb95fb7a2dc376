import type { ReactElement, ReactNode } from 'react';

import {
  BottomBar,
  FlatHeader,
  OfflineBanner,
  type OfflineBehaviour,
  Pill,
  Screen,
  ScrollContent,
  type ScrollContentProps,
} from '../components';
import { SubmitControls, type SubmitControlsProps } from './SubmitControls';
import { useLeaveConfirmation } from './useDiscardConfirmation';

interface Props extends SubmitControlsProps, Pick<ScrollContentProps, 'ScrollComponent'> {
  title: string;
  /** The context of the form, such as an object's code. */
  badge?: string;
  offlineBehaviour?: OfflineBehaviour;
  /** Called when the user confirms leaving without saving. */
  onDiscard?: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  badge,
  offlineBehaviour = 'unavailable',
  onDiscard,
  ScrollComponent,
  children,
  ...submitProps
}: Props): ReactElement {
  useLeaveConfirmation(submitProps.form.hasUnsavedChanges, onDiscard);
  return (
    <Screen>
      <FlatHeader title={title} leaveAction="close" accessory={!!badge && <Pill label={badge} />} />
      <ScrollContent ScrollComponent={ScrollComponent}>
        <OfflineBanner behaviour={offlineBehaviour} />
        {children}
      </ScrollContent>
      <BottomBar>
        <SubmitControls {...submitProps} />
      </BottomBar>
    </Screen>
  );
}
