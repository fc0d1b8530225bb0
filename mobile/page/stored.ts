import { DEVICE_FORMAT } from '@/constants/deviceFormat';

/** The state of one of the app's persisted stores. */
export function stored(name: string) {
  const json = localStorage.getItem(`${DEVICE_FORMAT}/${name}`) ?? '{}';
  return (JSON.parse(json) as { state?: Record<string, unknown> }).state ?? {};
}

export const storedSession = () =>
  stored('session').session as { token: string; user: { id: string } } | null | undefined;
