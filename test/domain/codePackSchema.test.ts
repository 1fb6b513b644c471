import { codePackSchema } from '@/domain/codePack';

import cases from '../../server/testdata/pack-cases.json';
import basePack from '../../server/testdata/pack.json';

// The server's tests publish the same cases and expect the same fields.
interface PackCase {
  name: string;
  path: string;
  value?: unknown;
  field?: string;
}

type JsonObject = Record<string, unknown>;

const validCases: PackCase[] = cases.valid;
const invalidCases: PackCase[] = cases.invalid;

function buildPack({ path, value }: PackCase): unknown {
  const pack: JsonObject = JSON.parse(JSON.stringify(basePack));
  const parentKeys = path.split('.');
  const lastKey = parentKeys.pop() ?? path;
  const parent = parentKeys.reduce((node, key) => node[key] as JsonObject, pack);
  if (value === undefined) delete parent[lastKey];
  else parent[lastKey] = value;
  return pack;
}

function findInvalidFields(pack: unknown): string[] {
  const issues = codePackSchema.safeParse(pack).error?.issues ?? [];
  return issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => [...issue.path, key].join('.'))
      : [issue.path.join('.')],
  );
}

describe('codePackSchema', () => {
  test('returns a valid pack unchanged', () => {
    expect(codePackSchema.parse(basePack)).toEqual(basePack);
  });

  test.each(validCases)('accepts $name', (packCase) => {
    expect(findInvalidFields(buildPack(packCase))).toEqual([]);
  });

  test.each(invalidCases)('rejects $name', (packCase) => {
    expect(findInvalidFields(buildPack(packCase))).toEqual([packCase.field ?? packCase.path]);
  });
});
