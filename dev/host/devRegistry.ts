import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import createClient from 'openapi-fetch';

import type { components, paths } from '@/services/registry/api.gen';

import { createDatabase } from './devDatabase';

const DEV_PUBLISHER = { email: 'publisher@example.com', password: 'tankside-dev-only' };

const PACK_DIRECTORIES = ['assets/code-packs', 'code-packs/registry'];
const runFile = promisify(execFile);

interface RegistryOptions {
  databaseName: string;
  host: string;
  port: number;
  /** Aborting stops the server, or the step of its set-up that is running. */
  signal: AbortSignal;
}

async function buildServer(binaryPath: string, signal: AbortSignal): Promise<void> {
  const args = ['-C', 'server', 'build', '-o', binaryPath, './cmd/tankside-server'];
  await runFile('go', args, { signal }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error('Go is not on PATH.') : error;
  });
}

async function waitUntilListening(server: ChildProcess & { stdout: Readable }): Promise<void> {
  await new Promise<void>((resolve, reject) => {
    server.on('error', reject);
    server.on('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
    createInterface(server.stdout).on('line', (line) => {
      if (line.includes('"msg":"listening"')) resolve();
      if (line.includes('"level":"ERROR"')) console.error(line);
    });
  });
}

async function readPacks(directory: string): Promise<components['schemas']['CodePack'][]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json'));
  return Promise.all(
    fileNames.map(async (name) => JSON.parse(await readFile(path.join(directory, name), 'utf8'))),
  );
}

async function publishPacks(baseUrl: string): Promise<void> {
  const client = createClient<paths>({ baseUrl });
  const signIn = await client.POST('/v1/tokens', { body: DEV_PUBLISHER });
  if (signIn.error) throw new Error(`Signing in failed: ${signIn.error.detail}`);

  for (const pack of (await Promise.all(PACK_DIRECTORIES.map(readPacks))).flat()) {
    const { error } = await client.PUT('/v1/code-packs/{id}/versions/{version}', {
      params: { path: { id: pack.id, version: pack.version } },
      headers: { Authorization: `Bearer ${signIn.data.accessToken}` },
      body: pack,
    });
    if (error) throw new Error(`Publishing ${pack.id} ${pack.version} failed: ${error.detail}`);
  }
}

/**
 * Starts the real server on a new database that holds the dev publisher and every pack. The
 * database is new each time because a published version is immutable, and packs get edited.
 */
export async function startRegistry({ databaseName, host, port, signal }: RegistryOptions) {
  const binaryPath = path.resolve('server/bin', databaseName);
  const env = {
    ...process.env,
    DATABASE_URL: await createDatabase(databaseName),
    JWT_SECRET: randomBytes(32).toString('hex'),
    LISTEN_ADDRESS: `${host}:${port}`,
  };
  await buildServer(binaryPath, signal);
  await runFile(binaryPath, ['migrate'], { env, signal });
  const creation = runFile(binaryPath, ['create-publisher', DEV_PUBLISHER.email], { env, signal });
  creation.child.stdin?.end(DEV_PUBLISHER.password);
  await creation;

  const server = spawn(binaryPath, ['serve'], {
    env,
    signal,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await waitUntilListening(server);
  await publishPacks(`http://127.0.0.1:${port}`);
}
