import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { createPositionStore } from '@/utils/position/positionStore';

import { BackgroundWalks } from './BackgroundWalks';
import { PositionContext } from './PositionContext';

export function PositionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createPositionStore(services));
  useEffect(() => store.start(), [store]);

  return (
    <PositionContext value={store}>
      <BackgroundWalks />
      {children}
    </PositionContext>
  );
}
