import { z } from 'zod';
import { formatCount } from './text';

/** A parsed value, or a message for the user that names why the text was refused. */
export type ParsedNumber = { value: number; error?: never } | { value?: never; error: string };

export interface NumberRules {
  /** 0 accepts whole numbers only. */
  maxDecimalPlaces: number;
  max: number;
  /** Inclusive. When omitted, the value must be greater than zero. */
  min?: number;
  /** Reads `1,200` and `1 200` as twelve hundred. Requires `maxDecimalPlaces` below 3. */
  allowsThousands?: boolean;
}

const DECIMAL_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(?:[,\s]\d{3})+(?:\.\d*)?$/;

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

/** Formats with thousands separators and no trailing zeros: `1,312.5`. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function isNegativeInput(text: string): boolean {
  return /^\s*[-−–]/.test(text);
}

/** Parses a non-negative number typed with a decimal dot or a decimal comma. */
export function parseNumberInput(text: string, rules: NumberRules): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'Enter a number.' };
  if (isNegativeInput(text)) return { error: 'This cannot be negative.' };

  const hasThousands = THOUSANDS_PATTERN.test(trimmedText);
  if (hasThousands && !rules.allowsThousands) {
    return { error: 'Leave out the thousands separator.' };
  }

  const digits = hasThousands ? trimmedText.replace(/[,\s]/g, '') : trimmedText;
  const match = DECIMAL_PATTERN.exec(digits);
  if (!match) return { error: describeSyntaxError(trimmedText) };

  const [, wholeDigits = '', decimalDigits = ''] = match;
  if (decimalDigits.length > rules.maxDecimalPlaces) {
    return { error: describePrecisionError(rules.maxDecimalPlaces) };
  }
  return checkNumberRange(Number(`0${wholeDigits}.${decimalDigits}`), rules);
}

/** Returns `null` for blank text. */
export function parseOptionalNumberInput(text: string, rules: NumberRules): ParsedNumber | null {
  return text.trim() === '' ? null : parseNumberInput(text, rules);
}

export function checkNumberRange(value: number, { min, max }: NumberRules): ParsedNumber {
  // A year reads 2027, so a limit is grouped only from five digits.
  const formatLimit = (limit: number) => (limit < 10_000 ? String(limit) : formatNumber(limit));

  if (min === undefined && value === 0) return { error: 'Enter more than zero.' };
  if (min !== undefined && value < min) return { error: `Enter ${formatLimit(min)} or more.` };
  if (value > max) return { error: `Enter ${formatLimit(max)} or less.` };
  return { value };
}

function describeSyntaxError(text: string): string {
  if (/^[\d.,]+$/.test(text) && /\d/.test(text)) return 'Use only one decimal point.';
  if (/^[\d.,\s]+$/.test(text) && /\s/.test(text)) return 'Remove the space inside the number.';
  return 'Use digits only, with no letters or symbols.';
}

function describePrecisionError(maxDecimalPlaces: number): string {
  if (maxDecimalPlaces === 0) return 'Enter a whole number.';
  return `Use at most ${formatCount(maxDecimalPlaces, 'decimal place')}.`;
}

function resolveParsedNumber(parsed: ParsedNumber, context: z.RefinementCtx): number {
  if (parsed.error === undefined) return parsed.value;
  context.addIssue(parsed.error);
  return z.NEVER;
}

/** A zod field from text to number. */
export function createParsedField(parseText: (text: string) => ParsedNumber) {
  return z.string().transform((text, context) => resolveParsedNumber(parseText(text), context));
}

/** A zod field from text to number, or to `null` when the text is blank. */
export function createOptionalNumberField(rules: NumberRules) {
  return z.string().transform((text, context) => {
    const parsed = parseOptionalNumberInput(text, rules);
    return parsed && resolveParsedNumber(parsed, context);
  });
}
