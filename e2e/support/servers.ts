import { getDevPorts } from '../../dev/host/devPorts';

/** Set it to the address of a running `npm run dev` to test that in place of a new export. */
export const EXTERNAL_APP_URL = process.env.E2E_APP_URL;

export const APP_URL = EXTERNAL_APP_URL ?? 'http://localhost:8191';
export const PORTS = getDevPorts(Number(new URL(APP_URL).port));
