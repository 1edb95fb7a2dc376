import type { ReactElement } from 'react';

import type { User } from '../../../shared/api/types';
import { Banner, ChipField, Typography } from '../../../shared/components';
import { UserField } from '../../../shared/components/records/UserPicker';
import { BoundField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useDeactivationViewModel, WORK_ACTIONS } from '../viewmodels/useDeactivationViewModel';

const WORK_ACTION_OPTIONS = WORK_ACTIONS.map(value => ({
  value,
  label: t(`users.deactivation.workActions.${value}`),
}));

interface Props {
  user: User;
  onClose: () => void;
}

export function DeactivationSheet({ user, onClose }: Props): ReactElement {
  const { form, isSelf, workSummary, isReassigning } = useDeactivationViewModel(user, onClose);
  return (
    <FormSheet
      form={form}
      title={t('users.deactivation.title')}
      submitLabel={t('users.deactivation.action')}
      submitVariant="destructive"
      onClose={onClose}
    >
      <Typography color="textSecondary">
        {isSelf
          ? t('users.deactivation.ownMessage')
          : t('users.deactivation.message', { name: user.displayName })}
      </Typography>
      {workSummary !== '' && (
        <>
          <Banner
            tone="warning"
            icon="clipboard-text-outline"
            title={t('users.deactivation.assignedWork')}
            message={workSummary}
          />
          <BoundField
            form={form}
            name="workAction"
            render={field => (
              <ChipField
                {...field}
                label={t('users.deactivation.workAction')}
                options={WORK_ACTION_OPTIONS}
              />
            )}
          />
        </>
      )}
      {isReassigning && (
        <BoundField
          form={form}
          name="reassignToId"
          render={field => (
            <UserField
              {...field}
              label={t('users.deactivation.newAssignee')}
              excludedId={user.id}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
