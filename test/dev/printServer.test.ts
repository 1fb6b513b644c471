import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startPrintServer } from '../../dev/host/printServer';

const APP_ORIGIN = 'http://localhost:8081';
const printHtml = jest.fn(async (html: string) => Buffer.from(`PDF of ${html}`));
let server: Server;

function postHtml(headers: Record<string, string>): Promise<Response> {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}`, { method: 'POST', headers, body: '<p>Peña</p>' });
}

beforeEach(async () => {
  printHtml.mockClear();
  server = await startPrintServer({ port: 0, allowedOrigins: [APP_ORIGIN], printHtml });
});

afterEach(() => server.close().closeAllConnections());

test('listens on loopback only', () => {
  expect(server.address()).toMatchObject({ address: '127.0.0.1' });
});

test("answers the app's HTML with its PDF", async () => {
  const response = await postHtml({ Origin: APP_ORIGIN });

  expect(await response.text()).toBe('PDF of <p>Peña</p>');
});

test.each<Record<string, string>>([{ Origin: 'http://localhost:3000' }, {}])(
  'prints nothing for a request with the headers %j',
  async (headers) => {
    const response = await postHtml(headers);

    expect(response.status).toBe(403);
    expect(printHtml).not.toHaveBeenCalled();
  },
);

test('answers a failed print with 500 and the cause', async () => {
  printHtml.mockRejectedValueOnce(new Error('Chromium crashed'));

  const response = await postHtml({ Origin: APP_ORIGIN });

  expect(response.status).toBe(500);
  expect(await response.text()).toContain('Chromium crashed');
});
