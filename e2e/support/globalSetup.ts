import { startRegistry } from '../../dev/host/devRegistry';
import { startBrowserPrinting } from '../../dev/host/startBrowserPrinting';
import { PORTS } from './servers';

/** Starts the real registry and the print server. Playwright calls the result as the teardown. */
export default async function startServers() {
  const shutdown = new AbortController();
  process.once('exit', () => shutdown.abort());
  await startRegistry({
    databaseName: 'tankside_e2e',
    host: '127.0.0.1',
    port: PORTS.registry,
    signal: shutdown.signal,
  });
  return startBrowserPrinting(PORTS);
}
