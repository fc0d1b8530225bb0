import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AuthSessionResult } from 'expo-auth-session';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { loadProviderRequest } from './loadProviderRequest';
import type { ProviderTry } from './providerRequest';

// An installed web app can't count on hearing from a pop-up, so its own window goes to the provider and back.

const KEY = `${DEVICE_FORMAT}/provider-trip`;

type Trip = ProviderTry & { from: string };

let returned: { trip: Trip; result: AuthSessionResult } | undefined;

export async function beginTrip(origin: string, attempt: ProviderTry) {
  const { requestFor } = await loadProviderRequest();
  const { request, discovery } = requestFor(origin, attempt);
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...attempt, from: location.pathname }));
  location.assign(await request.makeAuthUrlAsync(discovery));
}

/** Keeps the answer in the address for the screen that asked, and gives that screen's path. */
export async function endTrip(origin: string) {
  const stored = await AsyncStorage.getItem(KEY);
  const trip = stored && (JSON.parse(stored) as Trip);
  if (!trip || !location.hash.includes(trip.state)) return undefined;
  const { requestFor } = await loadProviderRequest();
  returned = { trip, result: requestFor(origin, trip).request.parseReturnUrl(location.href) };
  await AsyncStorage.removeItem(KEY);
  return trip.from;
}

export const returnedFrom = () => returned?.trip.provider;

export function takeReturned() {
  const taken = returned;
  returned = undefined;
  return taken;
}
