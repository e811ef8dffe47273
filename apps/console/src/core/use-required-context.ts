import { type Context, use } from 'react';

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('context has no provider');
  return value;
}
