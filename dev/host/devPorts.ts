/** The other servers' ports follow the app's, so one number moves the whole set. */
export function getDevPorts(appPort: number) {
  return { registry: appPort - 1, app: appPort, print: appPort + 1 };
}

export type DevPorts = ReturnType<typeof getDevPorts>;

/** The environment of an Expo command that bundles the dev entry. It needs no network. */
export function getExpoEnv(ports: DevPorts, registryHost: string) {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Headless mode skips the DevTools download, but also hides the QR code from a terminal.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    EXPO_PUBLIC_API_URL: `http://${registryHost}:${ports.registry}`,
    EXPO_PUBLIC_DEV_PRINT_URL: `http://127.0.0.1:${ports.print}`,
  };
}
