import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSession } from '../session/SessionContext';
import { syncAndGenerateOrders } from '../sync/syncCycle';

/** Generates due orders whenever the screen gains focus, such as after a plan was saved. */
export function useGenerationOnFocus(): void {
  const session = useSession();
  useFocusEffect(useCallback(() => void syncAndGenerateOrders(session), [session]));
}
