import * as fc from 'fast-check';

import type { ConnectionType } from '@/services/NetworkMonitor';
import type { Unsubscribe } from '@/services/types';
import { STALL_TIMEOUT_MS } from '@/utils/download/downloadArchive';
import type { LibraryState } from '@/utils/download/libraryStore';

import {
  createLibraryHarness,
  flushPromises,
  getExpectedFileSizes,
  getFileSizes,
} from './libraryHarness';

const RUN_OPTIONS = { seed: 425, numRuns: 80 };
const WALK_IDS = ['first', 'second'];

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    'download',
    'download',
    'download',
    'cancel',
    'delete',
    'open',
    'close',
    'publish',
    'stall',
    'setConnection',
    'setWifiOnly',
  ),
  walkId: fc.constantFrom(...WALK_IDS),
  connectionType: fc.constantFrom<ConnectionType>('wifi', 'cellular', 'none'),
  isWifiOnly: fc.boolean(),
  /** An install takes several hundred microtasks, so the next command can land at any step. */
  microtaskCount: fc.oneof(fc.nat(10), fc.nat(600), fc.constant(2000)),
});
const commandsArbitrary = fc.array(commandArbitrary, { minLength: 5, maxLength: 25 });
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runCommands(commands: Command[], onState: (state: LibraryState) => void = () => {}) {
  const harness = await createLibraryHarness();
  const library = await harness.launchLibrary();
  const entries = new Map(WALK_IDS.map((walkId) => [walkId, harness.publishWalk(1, walkId)]));
  const releases: Unsubscribe[] = [];
  library.setWifiOnly(true);
  library.store.subscribe(onState);

  for (const { name, walkId, connectionType, isWifiOnly, microtaskCount } of commands) {
    const entry = entries.get(walkId)!;
    const handlers: Record<Command['name'], () => unknown> = {
      download: () => library.startDownload(entry),
      cancel: () => library.cancelDownload(walkId),
      delete: () => library.deleteWalk(walkId),
      open: () => releases.push(library.openWalk(walkId)),
      close: () => releases.shift()?.(),
      publish: () => entries.set(walkId, harness.publishWalk(entry.version + 1, walkId)),
      stall: () => harness.stallPackage(entry),
      setConnection: () => harness.device.setState({ connectionType }),
      setWifiOnly: () => library.setWifiOnly(isWifiOnly),
    };
    handlers[name]();
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }

  harness.device.setState({ connectionType: 'wifi' });
  await jest.advanceTimersByTimeAsync(WALK_IDS.length * STALL_TIMEOUT_MS);
  releases.forEach((release) => release());
  await flushPromises();
  return { harness, state: library.store.getState() };
}

function assertForAnyCommands(check: (commands: Command[]) => Promise<void>) {
  return fc.assert(fc.asyncProperty(commandsArbitrary, check), RUN_OPTIONS);
}

beforeEach(() => jest.useFakeTimers());

test('at most one job runs at a time', () =>
  assertForAnyCommands(async (commands) => {
    let maxRunningCount = 0;
    await runCommands(commands, ({ jobs }) => {
      const runningJobs = [...jobs.values()].filter(
        ({ phase }) => phase === 'downloading' || phase === 'unpacking',
      );
      maxRunningCount = Math.max(maxRunningCount, runningJobs.length);
    });

    expect(maxRunningCount).toBeLessThanOrEqual(1);
  }));

test('on Wi-Fi every job ends, and the screen may sleep again', () =>
  assertForAnyCommands(async (commands) => {
    const { harness, state } = await runCommands(commands);

    expect([...state.jobs.values()].filter(({ phase }) => phase !== 'failed')).toEqual([]);
    expect(harness.device.getState().isScreenKeptAwake).toBe(false);
  }));

test('the files are exactly those of the installed walks', () =>
  assertForAnyCommands(async (commands) => {
    const { harness, state } = await runCommands(commands);

    expect(getFileSizes(harness)).toEqual(getExpectedFileSizes(state.installedWalks));
  }));

test('a relaunch finds the same installed walks', () =>
  assertForAnyCommands(async (commands) => {
    const { harness, state } = await runCommands(commands);

    const { installedWalks } = (await harness.launchLibrary()).store.getState();

    expect(new Set(installedWalks)).toEqual(new Set(state.installedWalks));
  }));
