import createClient from 'openapi-fetch';
import { z } from 'zod';

import { codePackIdSchema, codePackSchema, codePackVersionSchema } from '@/domain/codePack';
import { hasNewerPackFormat } from '@/domain/codePackUpdates';

import type { paths } from './api.gen';
import { RegistryError, type Registry } from './registry';

export const REGISTRY_TIMEOUT_MS = 20_000;

const listSchema = z.object({
  codePacks: z.array(
    z.object({
      id: codePackIdSchema,
      name: z.string(),
      version: codePackVersionSchema,
      changeSummary: z.string(),
      formatVersion: z.int(),
    }),
  ),
});

type SendRequest = (signal: AbortSignal) => Promise<{ data?: unknown; response: Response }>;

/** Resolves with the body's JSON, or with undefined when it is not JSON. */
async function requestJson(sendRequest: SendRequest, signal: AbortSignal): Promise<unknown> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, REGISTRY_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);

  const result = await sendRequest(controller.signal)
    .catch((cause: unknown) => {
      if (cause instanceof SyntaxError) return null;
      const reason = controller.signal.aborted ? 'timeout' : 'unreachable';
      throw new RegistryError(reason, 'The request got no complete response', { cause });
    })
    .finally(() => {
      clearTimeout(timeout);
      signal.removeEventListener('abort', abortRequest);
    });
  if (result && !result.response.ok) {
    throw new RegistryError('serverError', `The response has status ${result.response.status}`);
  }
  return result?.data;
}

/** Returns null when the build has no server address. */
export function createRegistry(baseUrl: string | undefined): Registry | null {
  if (!baseUrl) return null;
  const client = createClient<paths>({ baseUrl, credentials: 'omit' });

  return {
    async listPacks(callerSignal) {
      const json = await requestJson(
        (signal) => client.GET('/v1/code-packs', { signal }),
        callerSignal,
      );
      const list = listSchema.safeParse(json).data;
      if (!list) throw new RegistryError('serverError', 'The response is not a list of packs');
      return list.codePacks;
    },

    async downloadPack({ id, version }, callerSignal) {
      const params = { path: { id, version } };
      const json = await requestJson(
        (signal) => client.GET('/v1/code-packs/{id}/versions/{version}', { params, signal }),
        callerSignal,
      );
      const pack = codePackSchema.safeParse(json).data;
      if (pack?.id === id && pack.version === version) return pack;
      const reason = hasNewerPackFormat(json) ? 'newerFormat' : 'invalidPack';
      throw new RegistryError(reason, `The response is not a valid pack ${id} ${version}`);
    },
  };
}
