import fc from 'fast-check';

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '%',
  "'; --",
  '../..',
  '__proto__',
  'constructor',
  '🌌',
  'x'.repeat(5000),
  'NaN',
  '1e999',
  '-1',
  '0',
  '0.5',
  '50.5',
  '90',
  '-180',
  '2147483648',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T00:00:00Z',
];
const NUMBERS = [-1, 0, 0.5, 50.5, 90, -180, 2 ** 31, 1e308, 5e-324];
const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-7',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];
const RAW_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"a":1}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `"${'x'.repeat(70_000)}"`,
  'email[a]=1&email[b]=%',
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
];

const text = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS), weight: 4 },
  fc.string({ unit: 'binary' }),
);
const textValue = fc.oneof(
  { arbitrary: text, weight: 4 },
  fc.tuple(text, text),
);
const jsonValue = fc.oneof(
  text,
  fc.constantFrom(...NUMBERS, null, '\ud800'),
  fc.array(text, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates copies of `record` in which one field, at any depth, is replaced or added. */
function corruptField(record, value) {
  const variants = [...Object.keys(record), 'unknownField'].map((name) => {
    const isNested = record[name]?.constructor === Object;
    return (
      isNested ? fc.oneof(value, corruptField(record[name], value)) : value
    ).map((replacement) => ({ ...record, [name]: replacement }));
  });
  return fc.oneof(...variants);
}

/** Generates copies of a route's sample with one malformed part. */
export function corruptSample(sample) {
  const { parameter, query, body, file } = sample;
  const rawBody = fc.record({
    file: fc.constant(undefined),
    body: fc.constantFrom(...RAW_BODIES),
    headers: fc.record({
      'Content-Type': fc.constantFrom(...CONTENT_TYPES),
      'Content-Encoding': fc.constantFrom('identity', 'identity', 'gzip', 'x'),
    }),
  });
  const fieldChanges = [
    parameter && fc.record({ parameter: text }),
    query && fc.record({ query: corruptField(query, textValue) }),
    body &&
      fc.record({ body: corruptField(body, file ? textValue : jsonValue) }),
    file &&
      fc.record({
        file: fc.nat(file.length).map((end) => file.subarray(0, end)),
      }),
  ].filter(Boolean);
  return fc
    .oneof(
      rawBody,
      ...fieldChanges.map((arbitrary) => ({ arbitrary, weight: 3 })),
    )
    .map((change) => ({ ...sample, ...change }));
}
