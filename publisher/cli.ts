import { resolve } from 'node:path';

import { Command } from 'commander';

import { buildCatalogue, type BuildReport, validateSource } from './buildCatalogue';
import { formatCount, formatIssues, formatSummaryTable } from './formatReport';

/** npm runs scripts in the project root, and passes the directory where it was run as INIT_CWD. */
function resolveArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function printProgress(message: string): void {
  console.log(`${message}…`);
}

function printReport({ errors, warnings, walks }: BuildReport, successMessage: string): void {
  process.stderr.write(formatIssues(warnings, 'warning') + formatIssues(errors, 'error'));
  if (errors.length > 0) {
    console.error(
      `\nNothing was published. Fix the ${formatCount(errors.length, 'error')} and run again.`,
    );
    process.exitCode = 1;
  } else {
    console.log(`\n${formatSummaryTable(walks)}\n${successMessage}`);
  }
}

const program = new Command('npm run publisher --')
  .description('Turns a directory of walks and map data into files for a static host.')
  .addHelpText('afterAll', '\nThe source files are described in docs/publishing.md.')
  .showHelpAfterError();

program
  .command('build')
  .description('build catalogue.json and the archives of the walks that have changed')
  .argument('<source-directory>', 'the directory with region.yaml and walks/', resolveArgument)
  .requiredOption(
    '-o, --output <directory>',
    'the directory to upload to the host',
    resolveArgument,
  )
  .option('-w, --walk <walk-id>', 'build only this walk, and keep the other entries')
  .action(async (sourceDirectory: string, options: { output: string; walk?: string }) => {
    const report = await buildCatalogue({
      sourceDirectory,
      outputDirectory: options.output,
      walkId: options.walk,
      onProgress: printProgress,
    });
    printReport(report, `Ready to upload: ${options.output}`);
  });

program
  .command('validate')
  .description('list every error and warning, and write nothing')
  .argument('<source-directory>', 'the directory with region.yaml and walks/', resolveArgument)
  .option('-o, --output <directory>', 'also check versions against this directory', resolveArgument)
  .option('-w, --walk <walk-id>', 'check only this walk')
  .action(async (sourceDirectory: string, options: { output?: string; walk?: string }) => {
    const report = await validateSource({
      sourceDirectory,
      outputDirectory: options.output,
      walkId: options.walk,
      onProgress: printProgress,
    });
    printReport(report, 'The source is valid. Nothing was written.');
  });

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A system error, such as a full disk, explains itself. Anything else is a bug and needs its stack.
  console.error(error.syscall ? `\nThe publisher stopped: ${error.message}` : error);
  process.exitCode = 1;
});
