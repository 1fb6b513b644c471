/** Set it to the address of a running `npm run dev` to test that in place of a new export. */
export const EXTERNAL_APP_URL = process.env.E2E_APP_URL;

export const E2E_PORTS = { registry: 8190, app: 8191, print: 8192 };
export const APP_URL = EXTERNAL_APP_URL ?? `http://localhost:${E2E_PORTS.app}`;
