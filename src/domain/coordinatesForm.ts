import { z } from 'zod';

import { formatCoordinate, parseCoordinateInput, type Axis } from './coordinates';
import { createParsedField } from './numberInput';

export const coordinatesFormSchema = z.object({
  latitude: createParsedField((text) => parseCoordinateInput(text, 'latitude')),
  longitude: createParsedField((text) => parseCoordinateInput(text, 'longitude')),
});

export type CoordinatesFormValues = z.input<typeof coordinatesFormSchema>;

export function convertToCoordinatesFormValues(
  position: Record<Axis, number> | null,
): CoordinatesFormValues {
  if (!position) return { latitude: '', longitude: '' };
  return {
    latitude: formatCoordinate(position.latitude),
    longitude: formatCoordinate(position.longitude),
  };
}

/** True for text with a minus sign or a southern or western hemisphere letter. */
export function isNegativeCoordinate(text: string): boolean {
  return /^[-−–]|[SW]$/i.test(text.trim());
}

/** Replaces the sign or hemisphere letter of `text`, which may still be empty. */
export function setCoordinateSign(text: string, isNegative: boolean): string {
  const unsignedText = text
    .trim()
    .replace(/^[-−–+]|[NSEW]$/gi, '')
    .trim();
  return isNegative ? `-${unsignedText}` : unsignedText;
}
