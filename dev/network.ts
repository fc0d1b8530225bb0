import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '../backend/settings';

export const LOOPBACK = '127.0.0.1';

let portsGiven = 0;

/** Ten ports for each process, below those that the system could hand to another before ours is listening. */
const ownPort = () => 11_000 + (process.pid % 2000) * 10 + (portsGiven++ % 10);

/** The first free port from the wanted one upwards. */
export async function freePort(wanted = ownPort(), host = LOOPBACK): Promise<number> {
  const probe = createServer().listen(wanted, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort(wanted + 1, host);
  }
  await once(probe.close(), 'close');
  return wanted;
}

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|bridge|u?tun|tailscale|wg)/;

/** This machine's address as a phone on the same network sees it. */
export function lanAddress() {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found)
    throw new SetupError('This machine is on no network. Join the phone’s Wi-Fi, or leave out --lan.');
  return found.address;
}
