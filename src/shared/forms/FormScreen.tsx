import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import {
  BottomBar,
  FlatHeader,
  OfflineBanner,
  type OfflineBehaviour,
  Pill,
  Screen,
  ScrollContent,
} from '../components';
import { SubmitControls, type SubmitControlsProps } from './SubmitControls';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface Props extends SubmitControlsProps {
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
  children,
  ...submitProps
}: Props): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(submitProps.form.hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => {
      onDiscard?.();
      navigation.dispatch(data.action);
    }),
  );
  return (
    <Screen>
      <FlatHeader title={title} leaveAction="close" accessory={!!badge && <Pill label={badge} />} />
      <ScrollContent>
        <OfflineBanner behaviour={offlineBehaviour} />
        {children}
      </ScrollContent>
      <BottomBar>
        <SubmitControls {...submitProps} />
      </BottomBar>
    </Screen>
  );
}
