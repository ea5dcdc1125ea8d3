import { mkdirSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

import { chromium } from '@playwright/test';
import { program } from 'commander';

import { startMetroServer } from '@/dev/host/metroServer';
import { startStaticHost } from '@/dev/host/staticHost';
import { ensureSampleCatalogue } from '@/dev/sample/ensureSampleCatalogue';
import { getChromiumLaunchOptions } from '@/dev/screenshots/chromium';
import { writeContactSheets } from '@/dev/screenshots/contactSheet';
import { runScenario } from '@/dev/screenshots/runScenario';
import type { Scenario } from '@/dev/screenshots/scenario';

const SCENARIO_DIRECTORY = join(__dirname, '../screenshots/scenarios');
const METRO_PORT = 8281;

interface Options {
  catalogue?: string;
  preview?: string;
  output: string;
}

async function startPreview(catalogueUrl: string): Promise<string> {
  const metro = startMetroServer(METRO_PORT, catalogueUrl);
  await metro.bundleCompiled;
  return metro.url;
}

async function captureScreenshots(filter: string, options: Options): Promise<void> {
  const catalogueDirectory = options.catalogue ?? (await ensureSampleCatalogue(console.log));
  const { catalogueUrl } = await startStaticHost(catalogueDirectory, 0);
  const previewUrl = `${options.preview ?? (await startPreview(catalogueUrl))}?${new URLSearchParams({ catalogueUrl })}`;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const [groupFilter, scenarioFilter] = filter.split('/');
  const outputDirectory = options.output;
  mkdirSync(join(outputDirectory, 'sheets'), { recursive: true });

  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const groupName = parse(fileName).name;
    if (groupFilter && groupName !== groupFilter) continue;
    const { SCENARIOS }: { SCENARIOS: Record<string, Scenario> } = await import(
      join(SCENARIO_DIRECTORY, fileName)
    );
    const picturePaths: string[] = [];
    for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
      if (scenarioFilter && scenarioName !== scenarioFilter) continue;
      console.log(`${groupName}/${scenarioName}`);
      picturePaths.push(
        ...(await runScenario(scenario, { browser, previewUrl, outputDirectory, groupName })),
      );
    }
    const sheetPaths = await writeContactSheets(
      picturePaths,
      join(outputDirectory, 'sheets', groupName),
    );
    sheetPaths.forEach((sheetPath) => console.log(`  ${sheetPath}`));
  }
  await browser.close();
  process.exit();
}

void program
  .name('npm run screenshots --')
  .description('Captures every state of every screen in the browser preview.')
  .argument('[filter]', 'GROUP or GROUP/SCENARIO, such as routeMap', '')
  .option('--catalogue <directory>', 'a published directory, in place of the sample catalogue')
  .option('--preview <url>', 'a preview that is already running')
  .option('--output <directory>', 'the output directory', 'screenshots')
  .action(captureScreenshots)
  .parseAsync();
