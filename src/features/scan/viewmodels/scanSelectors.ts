import { createSelector } from '@reduxjs/toolkit';

import { isInSubtree } from '../../../shared/domain/objects';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectUnfinishedOrders } from '../../../shared/store/selectors/orders';
import type { RootState } from '../../../shared/store/store';

/** The object's unfinished orders, followed by those of its descendants, which may have no label. */
export const selectOrdersOfScannedObject = createSelector(
  [selectUnfinishedOrders, selectObjects, (_state: RootState, objectId: string) => objectId],
  (orders, objects, objectId) => {
    const descendantOrders = orders.filter(order => {
      const object = objects.get(order.objectId);
      return object && object.id !== objectId && isInSubtree(objects, object, objectId);
    });
    return [...orders.filter(order => order.objectId === objectId), ...descendantOrders];
  },
);
