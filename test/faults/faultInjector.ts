import type { DownloadServices } from '@/utils/download/types';

export type FaultKind = 'failure' | 'kill';

/**
 * Numbers each file, database and download call. A `failure` rejects the call at `faultIndex`.
 * After a `kill`, that call and all later ones have no effect and never settle.
 */
export function createFaultInjector(services: DownloadServices, kind: FaultKind) {
  const stepNames: string[] = [];
  let faultIndex = Infinity;

  function wrapMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_, name) {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return async (...parameters: unknown[]) => {
          const stepIndex = stepNames.push(String(name)) - 1;
          if (kind === 'kill' && stepIndex >= faultIndex) return new Promise(() => undefined);
          if (stepIndex === faultIndex) throw new Error(`Injected failure in ${String(name)}`);
          const result = await member(...parameters);
          return name === 'openReader' || name === 'openWriter' ? wrapMethods(result) : result;
        };
      },
    });
  }

  return {
    stepNames,
    services: {
      fileStore: wrapMethods(services.fileStore),
      database: wrapMethods(services.database),
      packageDownloader: wrapMethods(services.packageDownloader),
    },
    /** Restarts the numbering, so that the calls of a test's set-up do not count. */
    injectFaultAt(stepIndex: number) {
      stepNames.length = 0;
      faultIndex = stepIndex;
    },
  };
}
