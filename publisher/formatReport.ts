import type { BuildReport } from './buildCatalogue';
import type { Issue } from './IssueLog';

const TABLE_HEADER = ['Walk', 'Status', 'Version', 'Distance', 'Ascent', 'Photos', 'Rocks', 'Size'];
const LEFT_ALIGNED_COLUMN_COUNT = 2;
const MAX_LISTED_PART_COUNT = 10;

export function formatIssue({ file, part, message }: Issue): string {
  return `${part ? `${file}, ${part}` : file}: ${message}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** One mistake in an export can repeat in thousands of features, so repeats share a line. */
function formatIssueGroup(issues: Issue[]): string {
  const [{ file, message }] = issues;
  const parts = issues.flatMap(({ part }) => part ?? []);
  const omittedCount = parts.length - MAX_LISTED_PART_COUNT;
  const part =
    parts.slice(0, MAX_LISTED_PART_COUNT).join(', ') +
    (omittedCount > 0 ? ` and ${omittedCount} more` : '');
  return formatIssue({ file, part, message });
}

/** Returns an empty string if there are no issues. */
export function formatIssues(issues: Issue[], noun: 'error' | 'warning'): string {
  const groups = new Map<string, Issue[]>();
  for (const issue of issues) {
    const key = `${issue.file}: ${issue.message}`;
    const group = groups.get(key) ?? [];
    group.push(issue);
    groups.set(key, group);
  }
  const lines = [...groups.values()].map((group) => `  ${formatIssueGroup(group)}\n`);
  return issues.length > 0 ? `\n${formatCount(issues.length, noun)}:\n${lines.join('')}` : '';
}

export function formatSummaryTable(walks: BuildReport['walks']): string {
  const rows = [
    TABLE_HEADER,
    ...walks.map(({ status, entry }) => [
      entry.walkId,
      status,
      String(entry.version),
      `${entry.distanceKm.toFixed(1)} km`,
      `${entry.ascentM} m`,
      String(entry.photoCount),
      String(entry.rockProfile.rocks.length),
      `${(entry.packageBytes / 1e6).toFixed(1)} MB`,
    ]),
  ];
  const widths = TABLE_HEADER.map((_, column) =>
    Math.max(...rows.map((row) => row[column].length)),
  );
  const padCell = (cell: string, column: number): string =>
    column < LEFT_ALIGNED_COLUMN_COUNT
      ? cell.padEnd(widths[column])
      : cell.padStart(widths[column]);
  return rows.map((row) => `${row.map(padCell).join('  ')}\n`).join('');
}
