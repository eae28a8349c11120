import fc from 'fast-check';

import { encodeJson, encodeUpload, type RawRequest } from '../ApiClient';
import { createPdf } from '../sampleRows';
import type { RequestTemplate } from './requestTemplates';

type Corruption =
  | { part: 'field'; fieldIndex: number; value: unknown }
  | { part: 'parameter' | 'body'; value: unknown }
  | { part: 'query'; name: string; values: unknown[] }
  | { part: 'header'; header: Record<string, string> }
  | { part: 'bytes'; offset: number; replacement: Uint8Array; isTruncated: boolean };

export interface BadRequest {
  template: RequestTemplate;
  corruption: Corruption;
}

const EDGE_VALUES: unknown[] = [
  undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308,
  '', ' ', 'NULL', '\0', 'a\0b', '\ud83d', '\udc00x', '\r\n', '"\\{,}', "'; --", '${path}', '../..',
  '__proto__', 'constructor', 'x'.repeat(201), 'x'.repeat(2001), '1e400', '24:00', '2026-13',
  '2026-02-30', '0000-01-01', '1900-01-01', '9999-12-31', '2026-01-01T24:00:00Z',
  '1900-01-01T00:00:00+23:59', '+275760-09-13T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  '2026-01-01T00:00:00.000Z_x', [], [[]], [null], [[null]], [{}], [[{}]], {},
  { toString: 1, valueOf: 1 }, { length: 1e9 }, { __isYupRef: true },
  JSON.parse('{"__proto__":{"amountMinor":1}}'),
]; // prettier-ignore

const QUERY_NAMES = ['since', 'cursor', 'format', 'rows', 'minorDigits', 'updatedAt', 'userId'];

const BAD_HEADERS: Record<string, string>[] = [
  { authorization: '' },
  { authorization: 'Bearer a.b.c' },
  { authorization: 'Bearer eyJhbGciOiJub25lIn0.e30.' },
  { authorization: 'Bearer eyJhbGciOiJIUzI1NiJ9.\xff.\xff' },
  { 'content-type': 'text/plain' },
  { 'content-type': ';' },
  { 'content-type': 'application/json' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'application/json; charset=utf-99' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=missing' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
];

function defineCorruption(
  template: RequestTemplate,
  value: fc.Arbitrary<unknown>,
): fc.Arbitrary<Corruption> {
  const bodyWeight = template.fields ? 1 : 0;
  return fc.oneof(
    {
      weight: 12 * bodyWeight,
      arbitrary: fc.record({ part: fc.constant('field'), fieldIndex: fc.nat(), value }),
    },
    { weight: bodyWeight, arbitrary: fc.record({ part: fc.constant('body'), value }) },
    {
      weight: 3 * bodyWeight,
      arbitrary: fc.record({
        part: fc.constant('bytes'),
        offset: fc.nat(),
        replacement: fc.uint8Array({ minLength: 1, maxLength: 4 }),
        isTruncated: fc.boolean(),
      }),
    },
    {
      weight: template.parameter ? 4 : 0,
      arbitrary: fc.record({ part: fc.constant('parameter'), value }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        part: fc.constant('query'),
        name: fc.constantFrom(...QUERY_NAMES),
        values: fc.array(value, { minLength: 1, maxLength: 2 }),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        part: fc.constant('header'),
        header: fc.constantFrom(...BAD_HEADERS),
      }),
    },
  );
}

/** `foreignIds` are another account's ids and keys, which are tried in every position. */
export function generateBadRequests(
  templates: RequestTemplate[],
  foreignIds: unknown[],
  { requestCount, seed }: { requestCount: number; seed: number },
): BadRequest[] {
  const value = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...EDGE_VALUES) },
    { weight: 2, arbitrary: fc.constantFrom(...foreignIds) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const requests = templates.map((template) =>
    defineCorruption(template, value).map((corruption) => ({ template, corruption })),
  );
  return fc.sample(fc.noBias(fc.oneof(...requests)), { numRuns: requestCount, seed });
}

function formatValue(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** A lone surrogate has no UTF-8 form, so it becomes a truncated escape sequence. */
function encodeUrlPart(value: unknown): string {
  const text = formatValue(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%';
}

function encodeBody(
  { fields: templateFields, wrapFields, isUpload }: RequestTemplate,
  corruption: Corruption,
): Partial<RawRequest> | Promise<Partial<RawRequest>> {
  if (!templateFields) return {};
  if (corruption.part === 'body') return encodeJson(corruption.value);

  const entries = Object.entries(templateFields).map(([name, value], index, { length }) => {
    const isCorrupted = corruption.part === 'field' && corruption.fieldIndex % length === index;
    const sentValue = isCorrupted ? corruption.value : value;
    return [name, isUpload ? formatValue(sentValue) : sentValue];
  });
  const fields = Object.fromEntries(entries);
  return isUpload ? encodeUpload(fields, createPdf()) : encodeJson(wrapFields?.(fields) ?? fields);
}

export async function encodeBadRequest({ template, corruption }: BadRequest): Promise<RawRequest> {
  const parameter = corruption.part === 'parameter' ? corruption.value : template.parameter;
  const path = template.route.replace(/:\w+/, encodeUrlPart(parameter));
  const request = { method: template.method, path, ...(await encodeBody(template, corruption)) };

  if (corruption.part === 'header') request.headers = { ...request.headers, ...corruption.header };
  if (corruption.part === 'query') {
    const pairs = corruption.values.map((value) => `${corruption.name}=${encodeUrlPart(value)}`);
    request.path += `?${pairs.join('&')}`;
  }
  if (corruption.part === 'bytes' && request.body) {
    const offset = corruption.offset % request.body.length;
    Buffer.from(corruption.replacement).copy(request.body, offset);
    if (corruption.isTruncated) request.body = request.body.subarray(0, offset);
  }
  return request;
}
