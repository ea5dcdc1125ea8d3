import { relative, sep } from 'node:path';

export interface SourceLocation {
  /** An absolute path, or a path relative to the working directory. */
  path: string;
  /** The part of the file, such as `row 4`, `line 12` or `feature 7`. */
  part?: string;
}

export interface Issue {
  /** Relative to the source directory, with forward slashes. */
  file: string;
  part?: string;
  message: string;
}

/** A fault in the input that stops the current step. `IssueLog.captureErrors` logs it. */
export class SourceError extends Error {
  constructor(
    readonly location: SourceLocation,
    message: string,
  ) {
    super(message);
  }
}

/** Collects errors and warnings, so that one run lists all of them. */
export class IssueLog {
  readonly errors: Issue[] = [];
  readonly warnings: Issue[] = [];

  constructor(private readonly sourceDirectory: string) {}

  addError(location: SourceLocation, message: string): void {
    this.errors.push(this.createIssue(location, message));
  }

  /** Returns the result of `runStep`, or null after logging the `SourceError` that it throws. */
  async captureErrors<Result>(runStep: () => Promise<Result>): Promise<Result | null> {
    try {
      return await runStep();
    } catch (error) {
      if (!(error instanceof SourceError)) {
        throw error;
      }
      this.addError(error.location, error.message);
      return null;
    }
  }

  addWarning(location: SourceLocation, message: string): void {
    this.warnings.push(this.createIssue(location, message));
  }

  private createIssue({ path, part }: SourceLocation, message: string): Issue {
    const file = relative(this.sourceDirectory, path).split(sep).join('/');
    return { file: file || '.', part, message };
  }
}

export function getErrorMessage(error: unknown): string {
  return String((error as Partial<Error>).message ?? error).split('\n')[0];
}
