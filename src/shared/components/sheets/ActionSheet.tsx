import type { ReactElement } from 'react';

import type { IconName } from '../base/Icon';
import { RowCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  /** Disables the action and tells the user why. */
  disabledReason?: string;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action closes the sheet first and then runs the action. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {actions.map(action => {
          const isDisabled = action.disabledReason !== undefined;
          const enabledTone = action.isDestructive ? 'danger' : 'primary';
          return (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.disabledReason ?? action.description}
              icon={action.icon}
              iconTone={isDisabled ? 'neutral' : enabledTone}
              disabled={isDisabled}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          );
        })}
      </RowCard>
    </Sheet>
  );
}
