// `npm run dev`: Metro for the phone and the browser, the print server and the registry.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { getDevPorts, getExpoEnv, type DevPorts } from './host/devPorts';
import { startRegistry } from './host/devRegistry';
import { startBrowserPrinting } from './host/startBrowserPrinting';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? '127.0.0.1';
}

/** Resolves with Metro's exit code. Metro owns the terminal, so Ctrl-C may reach only Metro. */
async function runMetro(ports: DevPorts, lanAddress: string): Promise<number> {
  const args = ['node_modules/expo/bin/cli', 'start', 'dev', '--go', '--port', String(ports.app)];
  const env = { ...getExpoEnv(ports, lanAddress), ...process.env };
  const metro = spawn(process.execPath, args, { stdio: 'inherit', env });
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => metro.kill('SIGINT'));
  const [exitCode] = await once(metro, 'exit');
  return exitCode ?? 0;
}

async function runDevServers(ports: DevPorts): Promise<void> {
  const lanAddress = findLanAddress();
  const shutdown = new AbortController();
  const reportFailure = (consequence: string) => (error: Error) => {
    if (!shutdown.signal.aborted) console.warn(`${consequence}: ${error.message}`);
  };

  const registry = startRegistry({
    databaseName: `tankside_dev_${ports.app}`,
    host: '0.0.0.0',
    port: ports.registry,
    signal: shutdown.signal,
  }).then(
    () => console.log(`Code pack registry: http://${lanAddress}:${ports.registry}`),
    reportFailure('The app runs without the code pack registry'),
  );
  const printing = startBrowserPrinting(ports).catch(
    reportFailure('The browser preview cannot make PDFs'),
  );

  process.exitCode = await runMetro(ports, lanAddress);
  shutdown.abort();
  const [stopPrinting] = await Promise.all([printing, registry]);
  await stopPrinting?.();
}

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
void runDevServers(getDevPorts(Number(values.port)));
