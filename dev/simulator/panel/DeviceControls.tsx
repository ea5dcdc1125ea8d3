import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  DEFAULT_FREE_BYTES,
  type DeviceState,
  type SimulatedDevice,
} from '@/dev/simulator/simulatedDevice';

import { Choice, Toggle } from './controls';

type BooleanField = {
  [Key in keyof DeviceState]: DeviceState[Key] extends boolean ? Key : never;
}[keyof DeviceState];

export function DeviceControls({ device }: { device: SimulatedDevice }): ReactElement {
  const state = useStore(device);

  /** The app reads permissions and the catalogue again when it returns to the foreground. */
  function changeWhileInBackground(change: Partial<DeviceState>): void {
    device.setState({ isForeground: false });
    device.setState({ ...change, isForeground: state.isForeground });
  }

  function renderToggle(
    field: BooleanField,
    label: string,
    applyChange: (change: Partial<DeviceState>) => void = device.setState,
  ): ReactElement {
    return (
      <Toggle
        label={label}
        isOn={state[field]}
        onChange={(isOn) => applyChange({ [field]: isOn })}
      />
    );
  }

  return (
    <>
      <section>
        <h2>Network and storage</h2>
        <Choice
          label="Connection"
          value={state.connectionType}
          options={[
            ['wifi', 'Wi-Fi'],
            ['cellular', 'Cellular'],
            ['none', 'Offline'],
          ]}
          onChange={(connectionType) => device.setState({ connectionType })}
        />
        <Choice
          label="Downloads"
          value={state.downloadBehaviour}
          options={[
            ['normal', 'Fast'],
            ['slow', 'Slow'],
            ['stall', 'Stall'],
            ['cut', 'Cut'],
          ]}
          onChange={(downloadBehaviour) => device.setState({ downloadBehaviour })}
        />
        <Choice
          label="Free space"
          value={state.freeBytes}
          options={[
            [DEFAULT_FREE_BYTES, '20 GB'],
            [1_000_000, '1 MB'],
          ]}
          onChange={(freeBytes) => device.setState({ freeBytes })}
        />
        <Choice
          label="Database"
          value={state.databaseFault}
          options={[
            ['none', 'Works'],
            ['writes', 'Writes fail'],
            ['reads', 'Reads fail'],
          ]}
          onChange={(databaseFault) => device.setState({ databaseFault })}
        />
        <div className="control">
          <span>Catalogue</span>
          <div className="options">
            <button
              onClick={() =>
                changeWhileInBackground({ versionIncrement: state.versionIncrement + 1 })
              }
            >
              Publish a newer version
            </button>
          </div>
        </div>
      </section>
      <section>
        <h2>Permissions</h2>
        <Choice
          label="Location"
          value={state.permission}
          options={[
            ['undetermined', 'Not asked'],
            ['granted', 'Granted'],
            ['denied', 'Denied'],
          ]}
          onChange={(permission) => changeWhileInBackground({ permission })}
        />
        {renderToggle('isPrecise', 'Precise location', changeWhileInBackground)}
        {renderToggle('isBackgroundGranted', 'Background location', changeWhileInBackground)}
        {renderToggle('areServicesEnabled', 'Location services', changeWhileInBackground)}
        {renderToggle('allowsCamera', 'Camera')}
        {renderToggle('allowsPhotoLibrary', 'Photo library')}
      </section>
      <section>
        <h2>Phone</h2>
        <Choice
          label="Mail and sharing"
          value={state.platform}
          options={[
            ['ios', 'iOS'],
            ['android', 'Android'],
          ]}
          onChange={(platform) => device.setState({ platform })}
        />
        {renderToggle('isForeground', 'App in the foreground')}
        {renderToggle('hasMailApp', 'Mail app installed')}
      </section>
    </>
  );
}
