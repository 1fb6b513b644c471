import type { ParsedNumber } from './numberInput';

export type Axis = 'latitude' | 'longitude';

const AXES = {
  latitude: { label: 'Latitude', limit: 90, positive: 'N', negative: 'S', example: '30.1902' },
  longitude: { label: 'Longitude', limit: 180, positive: 'E', negative: 'W', example: '-98.0867' },
} as const;

const MAX_TEXT_LENGTH = 80;
const COORDINATE_PATTERN = /^([-+]?)\s*(.*?)\s*([NSEW]?)$/;
const DECIMAL_DEGREES_PATTERN = /^(\d+\.?\d*|\.\d+)\s*°?$/;
const SEXAGESIMAL_PATTERN =
  /^(\d+)\s*°\s*([0-5]?\d(?:\.\d+)?)\s*['’′](?:\s*([0-5]?\d(?:\.\d+)?)\s*["”″])?$/;

/** In order of precedence, so that a decimal comma is the last candidate for a separator. */
const PAIR_SEPARATORS = [
  /\s*;\s*/,
  /\s*,\s+/,
  /(?<=[NS])[\s,]+/,
  /\s+(?=[-+\d])/,
  /,(?=[-+])/,
  /,(?=\d*\.)/,
];

function normalizeText(text: string): string {
  return text.trim().replace(/[−–]/g, '-').toUpperCase();
}

/** Parses unsigned `98.0867`, or `98°05'12.1"` as compass and map apps copy it. */
function parseDegrees(text: string): number | null {
  const dottedText = text.replace(',', '.');
  const match = DECIMAL_DEGREES_PATTERN.exec(dottedText) ?? SEXAGESIMAL_PATTERN.exec(dottedText);
  if (!match) return null;
  const [, degrees, minutes = 0, seconds = 0] = match;
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

/** Parses degrees with a sign or a hemisphere letter: `-98,0867` or `98.0867° W`. */
export function parseCoordinateInput(text: string, axis: Axis): ParsedNumber {
  const { label, limit, positive, negative, example } = AXES[axis];
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: `Enter the ${axis}.` };

  const match = normalizedText.length <= MAX_TEXT_LENGTH && COORDINATE_PATTERN.exec(normalizedText);
  const [, sign, unsignedText = '', hemisphere] = match || [];
  const degrees = parseDegrees(unsignedText);
  if (degrees === null) return { error: `Use decimal degrees, such as ${example}.` };

  if (hemisphere && hemisphere !== positive && hemisphere !== negative) {
    return { error: `${label} is ${positive} or ${negative}, not ${hemisphere}.` };
  }
  if (hemisphere && sign) return { error: `Use a sign or ${hemisphere}, not both.` };

  if (degrees > limit) return { error: `${label} must be between -${limit} and ${limit}.` };

  const isNegative = degrees !== 0 && (sign === '-' || hemisphere === negative);
  return { value: isNegative ? -degrees : degrees };
}

export function parseLatitude(text: string): number | null {
  return parseCoordinateInput(text, 'latitude').value ?? null;
}

export function parseLongitude(text: string): number | null {
  return parseCoordinateInput(text, 'longitude').value ?? null;
}

/** Parses a pair as map apps copy it: `30.1902, -98.0867` or `30.1902° N, 98.0867° W`. */
export function parseCoordinatePair(text: string): Record<Axis, number> | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const pairText = normalizeText(text).replace(/^\((.*)\)$/, '$1');

  for (const separator of PAIR_SEPARATORS) {
    const [latitudeText = '', longitudeText = '', ...extraParts] = pairText.split(separator);
    const latitude = parseLatitude(latitudeText);
    const longitude = parseLongitude(longitudeText);
    if (latitude !== null && longitude !== null && extraParts.length === 0) {
      return { latitude, longitude };
    }
  }
  return null;
}

/** Formats to 6 decimals. A value that rounds to zero has no minus sign. */
export function formatCoordinate(degrees: number): string {
  return Number(degrees.toFixed(6)).toFixed(6);
}

export function formatAccuracy(accuracyM: number): string {
  return `±${Math.max(1, Math.round(accuracyM))} m`;
}

/** `30.190200, -98.086700 (±4 m)`. Typed coordinates have a `null` accuracy and print without. */
export function formatPosition(position: {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}): string {
  const pair = `${formatCoordinate(position.latitude)}, ${formatCoordinate(position.longitude)}`;
  return position.accuracyM === null ? pair : `${pair} (${formatAccuracy(position.accuracyM)})`;
}

/** Beyond this radius a fix can lie on the neighboring lot. */
const POOR_ACCURACY_M = 20;

export function hasPoorAccuracy({ accuracyM }: { accuracyM: number | null }): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}
