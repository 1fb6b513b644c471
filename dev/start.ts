// `npm run dev`: Metro for the phone and the browser, the print server and the registry.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { startRegistry } from './host/devRegistry';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from './host/expoCli';
import { getPrintUrl, startBrowserPrinting } from './host/startBrowserPrinting';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
const appPort = Number(values.port);
const registryPort = appPort - 1;
const printPort = appPort + 1;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? '127.0.0.1';
}

async function runDevServers(): Promise<void> {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const registryUrl = `http://${findLanAddress()}:${registryPort}`;
  const reportFailure = (consequence: string) => (error: Error) => {
    if (!signal.aborted) console.warn(`${consequence}: ${error.message}`);
  };

  const databaseName = `tankside_dev_${appPort}`;
  const registry = startRegistry({
    databaseName,
    host: '0.0.0.0',
    port: registryPort,
    signal,
  }).then(
    () => console.log(`Code pack registry: ${registryUrl}`),
    reportFailure('The app runs without the code pack registry'),
  );
  const printing = startBrowserPrinting(printPort, appPort).catch(
    reportFailure('The browser preview cannot make PDFs'),
  );
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--go', '--port', String(appPort)],
    {
      stdio: 'inherit',
      env: {
        ...OFFLINE_EXPO_ENV,
        EXPO_PUBLIC_API_URL: registryUrl,
        EXPO_PUBLIC_DEV_PRINT_URL: getPrintUrl(printPort),
        ...process.env,
      },
    },
  );
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => metro.kill('SIGINT'));

  const [exitCode] = await once(metro, 'exit');
  shutdown.abort();
  const [stopPrinting] = await Promise.all([printing, registry]);
  await stopPrinting?.();
  process.exit(exitCode ?? 0);
}

void runDevServers();
