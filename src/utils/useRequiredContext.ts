import { type Context, use } from 'react';

/** Reads a context whose default is null, and throws when `providerName` is not mounted. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`Hook was called outside ${providerName}`);
  return value;
}
