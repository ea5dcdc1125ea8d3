import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Holds new files beside the published ones until the whole build has succeeded. */
export class StagedOutput {
  private readonly stagingDirectory: string;
  private readonly fileNames: string[] = [];

  constructor(private readonly outputDirectory: string) {
    // A fixed name, so that the next build removes what an interrupted one left.
    this.stagingDirectory = join(outputDirectory, '.staging');
  }

  async stageFile(fileName: string, content: Uint8Array | string): Promise<void> {
    await mkdir(this.stagingDirectory, { recursive: true });
    await writeFile(join(this.stagingDirectory, fileName), content);
    this.fileNames.push(fileName);
  }

  /** Moves each file into place atomically, in the order in which they were staged. */
  async publishFiles(): Promise<void> {
    for (const fileName of this.fileNames) {
      await rename(join(this.stagingDirectory, fileName), join(this.outputDirectory, fileName));
    }
  }

  removeStagingDirectory(): Promise<void> {
    return rm(this.stagingDirectory, { recursive: true, force: true });
  }
}
