import fc from 'fast-check';

/** Values at the edge of what a field, either database or JavaScript can hold. */
export const ODD_VALUES = [
  ...[undefined, null, true, [], [null], [[]], {}, { length: 1 }],
  ...[0, -1, 0.5, 999, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\u200b',
    '\0',
    '\ud800',
    'a\r\nb',
    '%',
    '\\',
    "'",
    '__proto__',
    'constructor',
    'ﷺ'.repeat(120),
  ],
  ...['0', '999999999', '9999999999', '00000000-0000-0000-0000-000000000000'],
  ...['1900-01-01', '2199-12-31', '2027-02-29', '24:00', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
];

const anyCodeUnit = fc.nat(0xffff).map((unit) => String.fromCharCode(unit));

export const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: anyCodeUnit }), fc.string());

export const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_VALUES) },
  { weight: 2, arbitrary: anyText },
  fc.nat(30),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Each place in a body where a JSON schema allows a field, with any values that it lists for it. */
export function placesIn(schema, path = []) {
  const inner = [
    ...Object.entries(schema.properties ?? {}).flatMap(([key, field]) => placesIn(field, [...path, key])),
    ...(schema.items ? placesIn(schema.items, [...path, 0]) : []),
    ...(schema.propertyNames ? placesIn(schema.additionalProperties, [...path, '1']) : []),
  ];
  const listed = [schema, ...(schema.anyOf ?? [])].flatMap((choice) => choice.enum ?? []);
  return [{ path, listed }, ...inner];
}

export function withValueAt(body, [key, ...deeper], value) {
  if (key === undefined) return value;
  const blank = typeof key === 'number' ? [] : {};
  const copy = Object.assign(blank, typeof body === 'object' ? body : null);
  return Object.assign(copy, { [key]: withValueAt(copy[key], deeper, value) });
}
