import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DownloadJob, InstalledWalk, WalkContentState } from './types';

export interface LibraryState {
  /** Oldest download first. */
  installedWalks: InstalledWalk[];
  /** Of the installed walks that had lost tiles or pictures at launch. They still open. */
  incompleteDirectories: string[];
  jobs: ReadonlyMap<string, DownloadJob>;
  /** Of the one running job's phase. Kept outside `jobs`, so that a tick changes nothing else. */
  progressPercent: number;
  /** The content of each walk that is open. */
  contents: ReadonlyMap<string, WalkContentState>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(): LibraryStore {
  return createStore<LibraryState>(() => ({
    installedWalks: [],
    incompleteDirectories: [],
    jobs: new Map(),
    progressPercent: 0,
    contents: new Map(),
  }));
}

export function findInstalledWalk(
  { installedWalks }: LibraryState,
  walkId: string | null,
): InstalledWalk | undefined {
  return installedWalks.find((walk) => walk.walkId === walkId);
}

/** True when the installed copy is incomplete, or has been opened and cannot be read. */
export function hasMissingFiles(state: LibraryState, walkId: string): boolean {
  const installedWalk = findInstalledWalk(state, walkId);
  if (!installedWalk) return false;
  return (
    state.incompleteDirectories.includes(installedWalk.directory) ||
    state.contents.get(walkId)?.status === 'missing'
  );
}

/** Returns a copy of `map` in which `key` has `value`, or is absent when `value` is undefined. */
export function replaceMapValue<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value | undefined,
): ReadonlyMap<string, Value> {
  const copy = new Map(map);
  if (value === undefined) copy.delete(key);
  else copy.set(key, value);
  return copy;
}
