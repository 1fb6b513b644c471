import { File } from 'expo-file-system';

const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const PAGE_SIZE = 100;

function createErrorResponse(status, reason) {
  const error = { errors: [{ reason }], status: status === 401 ? 'UNAUTHENTICATED' : undefined };
  return { status, body: { error } };
}

/** The part of the Drive v3 API, and of the native transfer module, that the library calls. */
export function createSimulatedDrive() {
  const drive = { files: new Map(), validToken: 'token-1', isFull: false, fileCount: 0 };

  function listFiles(parameters) {
    const query = parameters.get('q');
    const name = /name = '([^']*)'/.exec(query)?.[1];
    const parentId = /'([^']*)' in parents/.exec(query)[1];
    const matches = Array.from(drive.files.values()).filter(
      (file) =>
        file.parents[0] === parentId &&
        (name === undefined || file.name === name) &&
        (!query.includes(FOLDER_TYPE) || file.mimeType === FOLDER_TYPE),
    );
    const offset = Number(parameters.get('pageToken'));
    const end = offset + PAGE_SIZE;
    const nextPageToken = end < matches.length ? String(end) : undefined;
    return { files: matches.slice(offset, end), nextPageToken };
  }

  function createFile(parameters, body) {
    const lines = body.split('\r\n');
    const [metadata, content] = parameters.has('uploadType') ? [lines[3], lines[7]] : [body, ''];
    const id = `id-${(drive.fileCount += 1)}`;
    drive.files.set(id, { id, content, ...JSON.parse(metadata) });
    return { id };
  }

  function handleRequest(url, { method = 'GET', headers, body }) {
    if (headers.Authorization !== `Bearer ${drive.validToken}`) {
      return createErrorResponse(401, 'authError');
    }
    const { pathname, searchParams } = new URL(url);
    const file = drive.files.get(pathname.split('/files/')[1]);
    if (drive.isFull && (method === 'PATCH' || searchParams.has('uploadType'))) {
      return createErrorResponse(403, 'storageQuotaExceeded');
    }
    if (method === 'POST') return { status: 200, body: createFile(searchParams, body) };
    if (!file) return { status: 200, body: listFiles(searchParams) };
    if (method === 'DELETE') return { status: drive.files.delete(file.id) ? 204 : 404 };
    if (method === 'PATCH') file.content = body;
    const metadata = { ...file, size: String(file.content.length) };
    return { status: 200, body: searchParams.has('alt') ? file.content : metadata };
  }

  function sendNativeRequest(direction, url, options) {
    const { status, body } = handleRequest(url, options);
    if (status === 200) return body;
    const message = `${direction} error for path ${url}: HTTP ${status}: `;
    throw Object.assign(new Error(message), { code: 'ERR_NETWORK_ERROR' });
  }

  return Object.assign(drive, {
    async fetch(url, options) {
      const { status, body } = handleRequest(url, options);
      return { status, ok: status < 300, json: async () => body, text: async () => body };
    },
    nativeModule: {
      async uploadFile(localPath, url, options) {
        const body = await new File(`file://${localPath}`).text();
        sendNativeRequest('Upload', url, { ...options, body });
      },
      async downloadFile(url, localPath, options) {
        new File(`file://${localPath}`).write(sendNativeRequest('Download', url, options));
      },
    },
  });
}
