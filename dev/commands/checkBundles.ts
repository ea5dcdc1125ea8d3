import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_500_000;
const TOOLING_SOURCE_PATTERN =
  /^\/(dev|test|publisher|bench)\/|\/node_modules\/(maplibre-gl|react-native-web)\//;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        EXPO_PUBLIC_CATALOGUE_URL: 'https://walks.example/catalogue.json',
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function findProblems(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = sources
    .filter((source) => TOOLING_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/app/App.tsx')) problems.push('its source map does not list /app/App.tsx');
  if (statSync(bundlePath).size > MAX_BUNDLE_BYTES)
    problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'trilobite-way-bundles-'));
exportBundles(outputDirectory);
const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const problems = findProblems(bundlePath);
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  problems.forEach((problem) => console.error(`  The ${platform} bundle ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
rmSync(outputDirectory, { recursive: true });
