import { type Context, createContext, use } from 'react';
import type { Services } from '@/services';
import type { UserClient } from '@/services/client';

export const ServicesContext = createContext<Services | null>(null);
export const ClientContext = createContext<UserClient | null>(null);

export function useProvided<Value>(context: Context<Value | null>) {
  const value = use(context);
  if (!value) throw new Error('This screen is outside its provider.');
  return value;
}

export const useServices = () => useProvided(ServicesContext);
export const useClient = () => useProvided(ClientContext);
