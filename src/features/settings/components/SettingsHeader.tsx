import type { ReactElement } from 'react';

import type { Organisation, User } from '../../../shared/api/types';
import {
  Avatar,
  Column,
  GradientHeader,
  HeaderCard,
  Row,
  Typography,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';

interface Props {
  user: User;
  organisation: Organisation | null;
}

export function SettingsHeader({ user, organisation }: Props): ReactElement {
  return (
    <GradientHeader title={t('settings.title')} subtitle={organisation?.name}>
      <HeaderCard>
        <Row gap="md">
          <Avatar name={user.displayName} size={48} />
          <Column fill>
            <Typography variant="heading" color="onPrimary" numberOfLines={2}>
              {user.displayName}
            </Typography>
            <Typography variant="caption" color="onPrimarySecondary" numberOfLines={3}>
              {joinDetails(t(`records.roles.${user.role}`), user.email)}
            </Typography>
          </Column>
        </Row>
      </HeaderCard>
    </GradientHeader>
  );
}
