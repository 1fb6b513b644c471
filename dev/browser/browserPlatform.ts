import { randomUUID } from 'expo-crypto';

import { createRegistry } from '@/services/registry/createRegistry';

import { createFflateArchiver } from '../archive/createFflateArchiver';
import { fakeBilling } from '../billing/fakeBilling';
import { createDevCloudSync } from '../cloud/createDevCloudSync';
import { devNetwork } from '../cloud/devNetwork';
import type { DevPlatform } from '../devPlatform';
import { openDevPanel } from '../panel/DevPanelHandle';
import { getDevSetting, setDevSettings } from '../settings/devSettings';
import { loadBlobs } from './blobStore';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStore } from './browserFileStore';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { browserImageProcessor } from './browserImageProcessor';
import { browserKeyValueStore } from './browserKeyValueStore';
import { browserLocator } from './browserLocator';
import { browserPrinter } from './browserPrinter';
import { browserSharer } from './browserSharer';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { browserMailer, MailComposer } from './MailComposer';
import {
  forwardColorSchemeChanges,
  keepCoveredScreenLayout,
  keepFocusWhileScrolling,
  simulateGrowingInputs,
  simulateNotch,
  simulateTextScale,
} from './simulatePhone';

/** The parameters leave the URL, so that a reload does not load the sample data again. */
async function applyUrlSettings(): Promise<void> {
  await setDevSettings(Object.fromEntries(new URLSearchParams(location.search)));
  history.replaceState(null, '', location.pathname);
}

export async function createPlatform(): Promise<DevPlatform> {
  await applyUrlSettings();
  // Lets Playwright and the browser's console change an outcome while the app runs.
  Object.assign(window, { setDevSettings });
  simulateTextScale(Number(getDevSetting('textScale')));
  simulateGrowingInputs();
  if (getDevSetting('safeArea') === 'notch') simulateNotch();
  keepFocusWhileScrolling();
  keepCoveredScreenLayout();
  forwardColorSchemeChanges();
  await loadBlobs();

  return {
    Overlay: MailComposer,
    services: {
      keyValueStore: browserKeyValueStore,
      files: browserFileStore,
      images: browserImageProcessor,
      camera: browserCamera,
      printer: browserPrinter,
      mailer: browserMailer,
      sharer: browserSharer,
      location: browserLocator,
      haptics: { playSelection() {}, playSuccess() {} },
      billing: fakeBilling,
      cloudSync: createDevCloudSync(browserFileStore),
      network: devNetwork,
      archiver: createFflateArchiver(browserFileStore),
      documents: browserDocumentPicker,
      registry: createRegistry(process.env.EXPO_PUBLIC_API_URL),
      views: {
        SignaturePad: BrowserSignaturePad,
        HtmlPreview: BrowserHtmlPreview,
        DatePicker: BrowserDatePicker,
      },
      createId: randomUUID,
      openSystemSettings: async () => openDevPanel(),
    },
  };
}
