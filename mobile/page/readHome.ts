import type { Me } from '@pathlamp/domain/accounts/user';
import { homesOf } from '@pathlamp/domain/home/homes';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { earlyReads } from '@/lib/earlyReads';
import { storedSession } from './stored';

/** On a device with no copy of Home, reads one for the app to open on. What a refusal means is left to the app. */
export async function readHome() {
  const session = storedSession();
  if (!session || location.pathname !== '/') return;
  const userId = session.user.id;
  if (Object.keys(localStorage).some((key) => key.startsWith(`${DEVICE_FORMAT}/${userId}/reads/`))) return;
  const headers = { Authorization: `Bearer ${session.token}` };

  async function read(path: string, input: Record<string, string>) {
    const reply = await fetch(`/api${path}?${new URLSearchParams(input).toString()}`, { headers });
    if (!reply.ok) throw new Error(reply.statusText);
    const data: unknown = await reply.json();
    earlyReads.push({ userId, queryKey: [path, input], data });
    return data;
  }

  const me = (await read('/me', {})) as Me;
  await Promise.all(homesOf(me).map((input) => read('/home', input)));
}
