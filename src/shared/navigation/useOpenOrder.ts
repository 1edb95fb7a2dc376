import { useCallback } from 'react';

import { useAppNavigation } from './routes';

/** Returns a stable function, so that memoized order cards do not render again. */
export function useOpenOrder(): (orderId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(orderId => navigation.navigate('OrderDetail', { orderId }), [navigation]);
}
