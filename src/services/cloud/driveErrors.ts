import { CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage';
import { z } from 'zod';

const httpErrorSchema = z.object({
  status: z.number(),
  json: z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .nullable()
    .catch(null),
});

/** A native transfer drops the response body and names the status in its message. */
const NATIVE_STATUS_PATTERN = /^(Upload|Download) error .*: HTTP (\d{3})/;

type DriveFailure = 'tokenRejected' | 'signedOut' | 'cloudFull';

/** Returns null for any other failure, such as a timeout, a rate limit or a server error. */
export function classifyDriveError(error: unknown): DriveFailure | null {
  if (error instanceof CloudStorageError) {
    if (error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED) return 'tokenRejected';
    const [, direction, status] = NATIVE_STATUS_PATTERN.exec(error.message) ?? [];
    if (status === '401') return 'tokenRejected';
    if (status === '403' && direction === 'Upload') return 'cloudFull';
    return classifyDriveError(error.details);
  }
  const { data: httpError } = httpErrorSchema.safeParse(error);
  if (httpError?.status === 401) return 'tokenRejected';
  const reason = httpError?.json?.error.errors[0]?.reason;
  if (reason === 'storageQuotaExceeded') return 'cloudFull';
  return reason === 'insufficientPermissions' ? 'signedOut' : null;
}
