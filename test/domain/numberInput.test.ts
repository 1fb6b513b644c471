import {
  createOptionalNumberField,
  formatNumber,
  parseNumberInput,
  type NumberRules,
} from '@/domain/numberInput';

const FLOW_RULES: NumberRules = { maxDecimalPlaces: 2, max: 100_000, allowsThousands: true };
const YEAR_RULES: NumberRules = { maxDecimalPlaces: 0, min: 1900, max: 2027 };

test.each([
  ['1,200', 1200],
  ['1 200', 1200],
  ['12,000.5', 12_000.5],
  ['450,5', 450.5],
  [' 450 ', 450],
])('reads %j as %d where thousands are allowed', (text, value) => {
  expect(parseNumberInput(text, FLOW_RULES)).toEqual({ value });
});

test.each([
  ['', 'Enter a number.'],
  ['1.200', 'Use at most 2 decimal places.'],
  ['0,500', 'Use at most 2 decimal places.'],
  ['1,2,00', 'Use only one decimal point.'],
  ['12 00', 'Remove the space inside the number.'],
  ['9'.repeat(400), 'Enter 100,000 or less.'],
])('refuses %j and names the cause', (text, error) => {
  expect(parseNumberInput(text, FLOW_RULES)).toEqual({ error });
});

test('refuses decimals in a whole number', () => {
  expect(parseNumberInput('1999.5', YEAR_RULES)).toEqual({ error: 'Enter a whole number.' });
});

test('names the minimum when the value is below it', () => {
  expect(parseNumberInput('99', YEAR_RULES)).toEqual({ error: 'Enter 1900 or more.' });
});

test('accepts zero when the minimum is zero', () => {
  expect(parseNumberInput('0', { ...FLOW_RULES, min: 0 })).toEqual({ value: 0 });
});

test('a field reports the parser’s message', () => {
  const result = createOptionalNumberField(FLOW_RULES).safeParse('-5');
  expect(result.error?.issues.map(({ message }) => message)).toEqual(['This cannot be negative.']);
});

test('an optional field reads blank text as null', () => {
  expect(createOptionalNumberField(FLOW_RULES).parse('  ')).toBeNull();
});

test('formats with thousands separators and without rounding', () => {
  expect(formatNumber(2500.0075)).toBe('2,500.0075');
});
