import { strToU8 } from 'fflate';

const AS_LATIN1 = true;

export async function encodeBase64(blob: Blob): Promise<string> {
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  return getDataUrlPayload(dataUrl);
}

export function decodeBase64(base64: string): Blob {
  return new Blob([strToU8(atob(base64), AS_LATIN1)]);
}

export function getDataUrlPayload(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
