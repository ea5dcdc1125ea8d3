import { use, type Context } from 'react';

/** Reads a context whose default is null, and throws when no provider is mounted above. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`Component is mounted outside ${providerName}`);
  return value;
}
