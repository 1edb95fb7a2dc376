import type { ReactElement } from 'react';

import type { Event } from '../../../shared/api/types';
import {
  Column,
  GradientHeader,
  HeaderCard,
  Icon,
  Row,
  Touchable,
  Typography,
} from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { getAncestors } from '../../../shared/domain/objects';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { formatPath, joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';

export function EventHeader({ event }: { event: Event }): ReactElement {
  const navigation = useAppNavigation();
  const objects = useAppSelector(selectObjects);
  const object = objects.get(event.objectId);
  return (
    <GradientHeader
      title={t(`records.eventTypes.${event.type}`)}
      subtitle={formatInstant(event.occurredAt)}
    >
      {object && (
        <Touchable onPress={() => navigation.navigate('ObjectDetail', { objectId: object.id })}>
          <HeaderCard>
            <Row>
              <Icon name={OBJECT_TYPE_ICONS[object.type]} color="onPrimary" />
              <Column fill>
                <Typography variant="bodyStrong" color="onPrimary" numberOfLines={2}>
                  {object.name}
                </Typography>
                <Typography variant="caption" color="onPrimarySecondary" numberOfLines={1}>
                  {joinDetails(object.code, formatPath(getAncestors(objects, object)))}
                </Typography>
              </Column>
              <Icon name="chevron-right" color="onPrimary" />
            </Row>
          </HeaderCard>
        </Touchable>
      )}
    </GradientHeader>
  );
}
