import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTable } from '@kettlehour/rules/files/table';
import { zipSync } from 'fflate';
import { workbook } from '../../test/support/files.js';
import { sourcesOf } from '../files/sourcesOf.js';

const headings = ['name', 'email', 'classesleft'];

const read = async (content) => {
  const { header, top, eachRow } = openTable(await sourcesOf(Buffer.from(content)), { headings });
  const rows = [];
  eachRow((row) => rows.push(row));
  return { header, above: top.filter(({ line }) => line < header.line), rows };
};
const rowsIn = async (content) => (await read(content)).rows.map(({ line, cells }) => [line, ...cells]);

test('separators, encodings, line ends and letter case make no difference', async () => {
  const text = 'Name,Classes left\nZoë Núñez,8\n';
  const files = [
    ...[';', '\t', '|'].map((separator) => text.replaceAll(',', separator)),
    ...['\r\n', '\r'].map((end) => text.replaceAll('\n', end)),
    `\ufeff${text}`,
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
    Buffer.from(text, 'utf16le'),
    Buffer.from(text, 'utf16le').swap16(),
    '\ufeff"Name","Classes left"\n"Zoë Núñez",8',
    Buffer.from(text, 'latin1'),
    ' NAME , classes_left\n"Zoë Núñez", 8',
  ];
  for (const file of files) {
    const { header, rows } = await read(file);
    assert.deepEqual([header.known, rows], [2, [{ line: 2, cells: ['Zoë Núñez', '8'] }]]);
  }
  assert.deepEqual(await rowsIn(Buffer.from('Name\nO\x92Neill', 'latin1')), [[2, 'O’Neill']]);
});

test('another code page is refused by its line, and Western names are not', async () => {
  const fileOf = (name) => Buffer.from(`Name\r\nZoë\r\n${name}`, 'latin1');
  for (const name of ['Ma³gorzata', 'Dvoøák', 'Petroviæ', 'Yýlmaz', 'Èâàí', 'Íßêïò', 'JosÃ©']) {
    await assert.rejects(read(fileOf(name)), { status: 400, message: /^Line 3 has letters .* UTF-8/ }, name);
  }
  for (const name of [
    'Þórður Eyþór Guðný',
    'Väinö Määttä',
    'Søren Ærø',
    'Hélène Ève',
    'Mª Conceição',
    '£10 for 5 m³',
  ]) {
    assert.deepEqual((await rowsIn(fileOf(name)))[1], [3, name]);
  }
  assert.deepEqual(await rowsIn('Name\nИван Małgorzata 李 💪'), [[2, 'Иван Małgorzata 李 💪']]);
});

test('a title, column numbers, empty rows, a repeated header and totals are left out, and lines keep their numbers', async () => {
  const file = [
    'Members, March, 2027',
    '1;2',
    'Name;Fee',
    '',
    '"Ann\nLee";1,5',
    ';',
    'Name;Fee',
    'Sum;Li',
    'Total: 2;€3,5',
  ];
  assert.deepEqual(await rowsIn(file.join('\r\n')), [
    [5, 'Ann\nLee', '1,5'],
    [9, 'Sum', 'Li'],
  ]);
});

test('with no known heading, the first of the widest rows is the header', async () => {
  const { header, above } = await read('Jäsenet\nNimi;Puhelin\nAino;040 123');
  assert.deepEqual(header, { line: 2, cells: ['Nimi', 'Puhelin'], known: 0 });
  assert.deepEqual(above, [{ line: 1, cells: ['Jäsenet'] }]);
});

test('control characters and the guard against formulas are dropped', async () => {
  assert.deepEqual(await rowsIn("Name,Email,Phone\n'=A\0nn,'t@example.com,'+353 1"), [
    [2, '=Ann', "'t@example.com", '+353 1'],
  ]);
});

test('a quotation mark that would swallow rows is refused by its line', async () => {
  await assert.rejects(read('Name,Email\nAnn,a\n"Bo,b\nCy,c\n'), { status: 400, message: /^Line 3 has a quotation/ });
});

test('a workbook is read from the sheet that has the headings', async () => {
  const members = [['Members'], [], ['Name', 'Start', 'Classes left'], ['Ann', new Date('2026-02-03'), 0.1 + 0.2]];
  const { rows } = await read(workbook([['Read', 'me', 'first', 'please']], members));
  assert.deepEqual(rows, [{ line: 4, cells: ['Ann', '2026-02-03', '0.3'] }]);
});

test('a file that is neither, or is empty, says so', async () => {
  const oldExcel = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(500)]);
  const cutShort = workbook([['Name']]).subarray(0, 200);
  for (const file of ['%PDF-1.7\n1 0 obj', oldExcel, cutShort, zipSync({ 'a.txt': new Uint8Array(9) })]) {
    await assert.rejects(read(file), { status: 400, message: /not a CSV or Excel file/ });
  }
  await assert.rejects(read('\n \n'), { status: 400, fields: { file: 'That file is empty' } });
});

test('too many rows are refused, and so is a small file that unpacks large', async () => {
  const names = (count) => `Name\n${'Ann\n\n'.repeat(count)}`;
  assert.equal((await read(names(30_000))).rows.length, 30_000);
  await assert.rejects(read(names(30_001)), { status: 413, message: /30,000 rows/ });
  const packed = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(21 * 2 ** 20) });
  await assert.rejects(read(packed), { status: 413, code: 'too_large', message: /20 MB/ });
});
