import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Holds new files beside the published ones until the whole build has succeeded. */
export class StagedOutput {
  private stagingDirectory: string | null = null;
  private readonly fileNames: string[] = [];

  constructor(private readonly outputDirectory: string) {}

  async stageFile(fileName: string, content: Uint8Array | string): Promise<void> {
    if (!this.stagingDirectory) {
      await mkdir(this.outputDirectory, { recursive: true });
      this.stagingDirectory = await mkdtemp(join(this.outputDirectory, '.staging-'));
    }
    await writeFile(join(this.stagingDirectory, fileName), content);
    this.fileNames.push(fileName);
  }

  /** Moves each file into place atomically, in the order in which they were staged. */
  async publishFiles(): Promise<void> {
    const { stagingDirectory } = this;
    if (stagingDirectory) {
      for (const fileName of this.fileNames) {
        await rename(join(stagingDirectory, fileName), join(this.outputDirectory, fileName));
      }
    }
  }

  async removeStagingDirectory(): Promise<void> {
    if (this.stagingDirectory) {
      await rm(this.stagingDirectory, { recursive: true, force: true });
    }
  }
}
