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
            <Typography variant="caption" color="onPrimarySecondary">
              {t(`records.roles.${user.role}`)}
            </Typography>
            <Typography variant="caption" color="onPrimarySecondary" numberOfLines={2}>
              {user.email}
            </Typography>
          </Column>
        </Row>
      </HeaderCard>
    </GradientHeader>
  );
}
