import { use, type Context } from 'react';

export function useRequiredContext<TValue>(context: Context<TValue | null>, providerName: string): TValue {
  const value = use(context);
  if (value === null) throw new Error(`${providerName} is missing above this component`);
  return value;
}
