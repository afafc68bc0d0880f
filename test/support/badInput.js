export const nested = (depth) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

/** Values that a field may take or refuse, but that must never break it. */
export const ODD_VALUES = [
  null,
  '',
  -1,
  0.5,
  2 ** 31,
  1e308,
  true,
  [null],
  { toString: 1 },
  '__proto__',
  '\ud800',
  'x'.repeat(6000),
];

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const IMPOSSIBLE_DATES = ['2027-02-30', '2027-13-01', '0000-00-00'];
const FAR_DATES = ['0001-01-01', '1970-01-01', '2199-12-31', '9999-12-31'];

const UNREADABLE_BODIES = {
  'cut-off JSON': '{"name":',
  'an oversized body': JSON.stringify({ name: 'x'.repeat(300_000) }),
  'deep nesting': `{"name":${nested(50_000)}}`,
  'a bare string': '"text"',
};

const pathsIn = (value, path) => [
  path,
  ...(typeof value === 'object' && value !== null
    ? Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(([key, child]) =>
        pathsIn(child, [...path, key]),
      )
    : []),
];

const replaced = (whole, [key, ...rest], value) => {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: replaced(whole[key], rest, value) });
};

const fieldCases = (request, path) => {
  const valid = path.reduce((value, key) => value[key], request);
  const withDate = (date) => (valid.length === 7 ? date.slice(0, 7) : date + valid.slice(10));
  const isDate = typeof valid === 'string' && /^\d{4}-\d\d(-\d\d(T|$)|$)/.test(valid);
  const impossible = isDate ? IMPOSSIBLE_DATES.map(withDate).filter((date) => date !== '2027-02') : [];
  const encode = (value) => (path[0] === 'params' ? encodeURIComponent(value) : value);
  const odd = { body: ODD_VALUES, query: ['', '-1', '1e308', '__proto__', '%'], params: ['-1', '__proto__'] }[path[0]];
  const caseOf = (mustRefuse) => (value) => ({
    name: `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`,
    spoil: (fresh) => replaced(fresh, path, encode(value)),
    mustRefuse,
  });
  return [
    ...['a\0b', ...impossible].map(caseOf(true)),
    ...[...odd, UNKNOWN_ID, ...(isDate ? FAR_DATES.map(withDate) : [])].map(caseOf(false)),
  ];
};

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const wholeCase = (name, change, mustRefuse) => ({
  name,
  spoil: (fresh) => ({ ...fresh, ...change(fresh) }),
  mustRefuse,
});

const READ_CASES = ['?', cursorOf([]), cursorOf(['2027-02-30', 'x']), cursorOf([1e308])].map((cursor) =>
  wholeCase(`cursor ${cursor}`, ({ query }) => ({ query: { ...query, cursor } }), false),
);

const WRITE_CASES = [
  ...Object.entries(UNREADABLE_BODIES).map(([name, body]) => wholeCase(name, () => ({ body }), true)),
  wholeCase('false gzip', () => ({ body: '{}', headers: { 'Content-Encoding': 'gzip' } }), true),
  wholeCase(
    'a cut-off form',
    () => ({ body: '--x\r\n', headers: { 'Content-Type': 'multipart/form-data; boundary=x' } }),
    false,
  ),
  ...[undefined, {}, []].map((body) => wholeCase(`body = ${JSON.stringify(body)}`, () => ({ body }), false)),
];

/** Ways to spoil a valid request, one part at a time. */
export const spoiledRequests = (signature, request) => {
  const paths = [
    ...[...signature.matchAll(/:(\w+)/g)].map(([, name]) => ['params', name]),
    ...['query', 'body'].flatMap((part) => pathsIn(request[part], [part]).slice(1)),
  ];
  return [
    ...(signature.startsWith('GET') ? READ_CASES : WRITE_CASES),
    ...paths.flatMap((path) => fieldCases(request, path)),
  ];
};
