import type { ReactElement } from 'react';

import type { Simulator } from '@/dev/simulator/createPreview';

import { DeviceControls } from './DeviceControls';
import { OutputList } from './OutputList';
import { WalkerControls } from './WalkerControls';

export function SimulatorPanel({ device, walker }: Simulator): ReactElement {
  return (
    <div className="simulator-panel">
      <h1>Simulator</h1>
      <WalkerControls walker={walker} />
      <DeviceControls device={device} />
      <OutputList device={device} />
    </div>
  );
}
