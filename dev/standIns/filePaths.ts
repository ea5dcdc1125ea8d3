/** Path queries for file stores that keep a flat map from path to content. */

export function filterPathsUnder(allPaths: Iterable<string>, path: string): string[] {
  return [...allPaths].filter(
    (candidate) => candidate === path || candidate.startsWith(`${path}/`),
  );
}

export function listChildNames(allPaths: Iterable<string>, directory: string): string[] {
  const childNames = filterPathsUnder(allPaths, directory)
    .filter((path) => path !== directory)
    .map((path) => path.slice(directory.length + 1).split('/')[0]);
  return [...new Set(childNames)];
}
