import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 100;

/** Returns `port` if it is free and rejects otherwise. Port 0 selects any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Polls `url` until it answers. Rejects when `signal` aborts. */
export async function waitUntilReachable(url: string, signal: AbortSignal): Promise<void> {
  while (!(await fetch(url, { signal }).catch(() => null))) {
    signal.throwIfAborted();
    await sleep(POLL_INTERVAL_MS);
  }
}
