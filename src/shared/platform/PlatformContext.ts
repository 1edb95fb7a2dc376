import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PlatformAdapters } from './PlatformAdapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
