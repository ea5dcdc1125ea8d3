import type { FormEvent, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulatedWalker } from '@/dev/simulator/simulatedWalker';

import { Choice, Toggle } from './controls';

const COORDINATES_PATTERN = String.raw`\s*-?\d{1,2}(\.\d+)?\s*,\s*-?\d{1,3}(\.\d+)?\s*`;

export function WalkerControls({ walker }: { walker: SimulatedWalker }): ReactElement {
  const { walk, distanceAlongM, offsetM, speed, accuracyM, hasSignal } = useStore(walker);

  function jumpToCoordinates(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const [lat, lon] = String(new FormData(event.currentTarget).get('coordinates'))
      .split(',')
      .map(Number);
    walker.setState({ fixedPosition: { lat, lon } });
  }

  return (
    <section>
      <h2>Walker</h2>
      {walk ? (
        <label className="control">
          <span>{(distanceAlongM / 1000).toFixed(2)} km</span>
          <input
            type="range"
            aria-label={`Distance along ${walk.manifest.details.title}`}
            max={walk.routeIndex.lengthM}
            value={distanceAlongM}
            onChange={(event) => walker.jumpAlongRoute(event.target.valueAsNumber)}
          />
        </label>
      ) : (
        <p>Download a walk and start it. The walker appears at its start.</p>
      )}
      <Choice
        label="Replay"
        value={speed}
        options={[
          [0, 'Stand'],
          [1, 'Walk'],
          [10, '10×'],
          [50, '50×'],
        ]}
        onChange={(nextSpeed) => walker.setState({ speed: nextSpeed, fixedPosition: null })}
      />
      <Choice
        label="Off the route"
        value={offsetM}
        options={[
          [0, 'No'],
          [120, '120 m'],
          [20_000, '20 km'],
        ]}
        onChange={(nextOffsetM) => walker.setState({ offsetM: nextOffsetM, fixedPosition: null })}
      />
      {walk && walk.selfieSpots.length > 0 && (
        <Choice
          label="Selfie spot"
          value={-1}
          options={walk.selfieSpots.map((spot, spotIndex) => [
            spotIndex,
            `${spotIndex + 1} ${spot.organismName}`,
          ])}
          onChange={walker.jumpToSelfieSpot}
        />
      )}
      <form className="control" onSubmit={jumpToCoordinates}>
        <span>Jump to</span>
        <div className="options">
          <input
            name="coordinates"
            aria-label="Latitude, longitude"
            defaultValue="52.10486, -2.33888"
            pattern={COORDINATES_PATTERN}
            required
          />
          <button>Go</button>
        </div>
      </form>
      <Choice
        label="Accuracy"
        value={accuracyM}
        options={[
          [5, '5 m'],
          [20, '20 m'],
          [80, '80 m'],
        ]}
        onChange={(nextAccuracyM) => walker.setState({ accuracyM: nextAccuracyM })}
      />
      <Toggle
        label="GPS signal"
        isOn={hasSignal}
        onChange={(isOn) => walker.setState({ hasSignal: isOn })}
      />
    </section>
  );
}
