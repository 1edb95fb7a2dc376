import { type ReactElement, useMemo } from 'react';

import type { MaintenanceObject, Schemas } from '../../../shared/api/types';
import { ChipField, type FieldBinding } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectUnfinishedOrders } from '../../../shared/store/selectors/orders';
import { CHILD_ACTIONS, ORDER_ACTIONS } from '../domain/objectForm';
import { selectSubtree } from '../viewmodels/objectSelectors';

const CHILD_OPTIONS = CHILD_ACTIONS.map(value => ({
  value,
  label: t(`objects.retirement.childActions.${value}`),
}));
const ORDER_OPTIONS = ORDER_ACTIONS.map(value => ({
  value,
  label: t(`objects.retirement.orderActions.${value}`),
}));

interface Props extends FieldBinding<Schemas['RetirementRequest']> {
  object: MaintenanceObject;
}

/** Asks about the children and the unfinished orders of `object`, if it has any. */
export function RetirementFields({ object, value, onChange }: Props): ReactElement {
  const parent = useRecord('objects', object.parentId);
  const subtree = useAppSelector(state => selectSubtree(state, object));
  const unfinishedOrders = useAppSelector(selectUnfinishedOrders);
  const orderCount = useMemo(() => {
    const retiredIds = new Set(
      value.children === 'retire' ? subtree.map(({ id }) => id) : [object.id],
    );
    return unfinishedOrders.filter(order => retiredIds.has(order.objectId)).length;
  }, [value.children, subtree, object.id, unfinishedOrders]);
  const descendantCount = subtree.length - 1;
  return (
    <>
      {descendantCount > 0 && (
        <ChipField
          label={t('objects.retirement.children', { count: descendantCount })}
          hint={t(`objects.retirement.childHints.${value.children}`, {
            parent: parent?.name ?? t('objects.topLevel'),
          })}
          options={CHILD_OPTIONS}
          value={value.children}
          onChange={children => onChange({ ...value, children })}
        />
      )}
      {orderCount > 0 && (
        <ChipField
          label={t('objects.retirement.orders', { count: orderCount })}
          hint={t(`objects.retirement.orderHints.${value.orders}`)}
          options={ORDER_OPTIONS}
          value={value.orders}
          onChange={orders => onChange({ ...value, orders })}
        />
      )}
    </>
  );
}
