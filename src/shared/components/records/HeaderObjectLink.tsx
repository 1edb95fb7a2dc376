import type { ReactElement } from 'react';

import { getAncestors } from '../../domain/objects';
import { t } from '../../i18n';
import { formatPath, joinDetails } from '../../i18n/formatRecords';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectObjects } from '../../store/selectors/objects';
import { spacing } from '../../theme';
import { Column, Icon, Row, Touchable, Typography } from '..';
import { OBJECT_TYPE_ICONS } from './appearance';

/** A row of a `HeaderCard` that opens the object. */
export function HeaderObjectLink({ objectId }: { objectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const objects = useAppSelector(selectObjects);
  const object = objects.get(objectId);
  if (!object) {
    return null;
  }
  return (
    <Touchable
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('ObjectDetail', { objectId })}
    >
      <Row>
        <Icon name={OBJECT_TYPE_ICONS[object.type]} color="onPrimary" />
        <Column fill>
          <Typography variant="label" color="onPrimary" numberOfLines={2}>
            {joinDetails(object.name, object.code)}
          </Typography>
          <Typography variant="caption" color="onPrimarySecondary" numberOfLines={2}>
            {formatPath(getAncestors(objects, object)) || t(`records.objectTypes.${object.type}`)}
          </Typography>
        </Column>
        <Icon name="chevron-right" color="onPrimary" />
      </Row>
    </Touchable>
  );
}
