import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { PositionStore } from '@/utils/position/positionStore';

export const PositionContext = createContext<PositionStore | null>(null);

export function usePositionStore(): PositionStore {
  return useRequiredContext(PositionContext, 'PositionProvider');
}
