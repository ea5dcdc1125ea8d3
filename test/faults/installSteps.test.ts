import type { WalkLibrary } from '@/utils/download/walkLibrary';

import { createFaultInjector, type FaultKind } from './faultInjector';
import {
  createLibraryHarness,
  flushPromises,
  getExpectedFileSizes,
  getFileSizes,
  getInstalledWalk,
  getJob,
  runDownload,
  WALK_ID,
  type LibraryHarness,
} from './libraryHarness';

const DRAFT_PHOTO_PATH = 'drafts/draft-1.jpg';
const DRAFT_PHOTO_BYTES = 8;

interface Operation {
  /** The installed version before and after the operation. */
  oldVersion?: number;
  newVersion?: number;
  run(library: WalkLibrary, harness: LibraryHarness): void | Promise<void>;
}

const OPERATIONS: Record<string, Operation> = {
  install: {
    newVersion: 1,
    run: (library, harness) => library.startDownload(harness.publishWalk(1)),
  },
  update: {
    oldVersion: 1,
    newVersion: 2,
    run: (library, harness) => library.startDownload(harness.publishWalk(2)),
  },
  delete: { oldVersion: 1, run: (library) => library.deleteWalk(WALK_ID) },
};

async function storeSessionAndDraft({ services, fileStore }: LibraryHarness) {
  await services.database.runStatement(
    `INSERT INTO sessions (id, walk_id, walk_title, started_at, state, distance_m, duration_ms,
       updated_at, segment_index, outline_json, rocks_json)
     VALUES ('session-1', ?, 'Beacon Ridge', '2027-01-09', 'finished', 1000, 1, '2027-01-09', 0, '[]', '[]')`,
    [WALK_ID],
  );
  await services.database.runStatement(
    `INSERT INTO problem_drafts (id, walk_id, walk_title, report_email, text, photo_path,
       is_awaiting_photo, lat, lon, location_origin, created_at)
     VALUES ('draft-1', ?, 'Beacon Ridge', 'paths@example.org', 'A fallen tree', ?, 0, 52, -2, 'gps', '2027-01-09')`,
    [WALK_ID, DRAFT_PHOTO_PATH],
  );
  fileStore.files.set(DRAFT_PHOTO_PATH, new Uint8Array(DRAFT_PHOTO_BYTES));
}

async function runWithFault(operation: Operation, kind: FaultKind, faultIndex: number) {
  const harness = await createLibraryHarness();
  await storeSessionAndDraft(harness);
  const injector = createFaultInjector(harness.services, kind);
  const library = await harness.launchLibrary(injector.services);
  if (operation.oldVersion) await runDownload(library, harness.publishWalk(operation.oldVersion));

  injector.injectFaultAt(faultIndex);
  let isRejected = false;
  Promise.resolve(operation.run(library, harness)).catch(() => (isRejected = true));
  await flushPromises();
  const isReported = isRejected || getJob(library)?.phase === 'failed';
  return { harness, library, isReported, stepNames: injector.stepNames };
}

async function listSteps(operation: Operation) {
  const { stepNames } = await runWithFault(operation, 'failure', Infinity);
  expect(stepNames).toEqual(expect.arrayContaining(['runStatement', 'remove']));
  return stepNames;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each<FaultKind>(['failure', 'kill'])(
    'after a %s at any step, a relaunch finds one whole version, the session and the draft',
    async (kind) => {
      for (const [stepIndex, stepName] of (await listSteps(operation)).entries()) {
        const { harness } = await runWithFault(operation, kind, stepIndex);
        const library = await harness.launchLibrary();
        const step = `${stepIndex} ${stepName}`;

        expect([operation.oldVersion, operation.newVersion]).toContain(
          getInstalledWalk(library)?.installedVersion,
        );
        expect({
          step,
          fileSizes: getFileSizes(harness),
          rows: await harness.services.database.queryRows(
            'SELECT id FROM sessions UNION ALL SELECT id FROM problem_drafts',
          ),
        }).toEqual({
          step,
          fileSizes: {
            ...getExpectedFileSizes(library.store.getState().installedWalks),
            [DRAFT_PHOTO_PATH]: DRAFT_PHOTO_BYTES,
          },
          rows: [{ id: 'session-1' }, { id: 'draft-1' }],
        });
      }
    },
  );

  test('a failure at any step is reported exactly when the operation did not take effect', async () => {
    for (const [stepIndex, stepName] of (await listSteps(operation)).entries()) {
      const { library, isReported } = await runWithFault(operation, 'failure', stepIndex);

      expect({ stepIndex, stepName, version: getInstalledWalk(library)?.installedVersion }).toEqual(
        {
          stepIndex,
          stepName,
          version: isReported ? operation.oldVersion : operation.newVersion,
        },
      );
    }
  });
});

test('a first install that is killed after its first step is failed at the next launch', async () => {
  const stepCount = (await listSteps(OPERATIONS.install)).length;
  for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
    const { harness } = await runWithFault(OPERATIONS.install, 'kill', stepIndex);

    expect(getJob(await harness.launchLibrary())).toEqual({
      phase: 'failed',
      failureReason: 'interrupted',
    });
  }
});
