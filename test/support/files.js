import { strToU8, zipSync } from 'fflate';

/** A form with `content` as its file. Fields that are not text go as JSON. */
export const fileForm = (content, fields = {}, name = 'export.csv') => {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) {
    form.append(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([content]), name);
  return form;
};

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const part = (tag, content) =>
  `<${tag} xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}">${content}</${tag}>`;

const each = (list, toXml) => list.map((item, index) => toXml(item, index + 1)).join('');

const cellXml = (value, at) => {
  if (value instanceof Date) return `<c r="${at}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === 'number') return `<c r="${at}"><v>${value}</v></c>`;
  const text = value?.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  return text ? `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>` : '';
};

const rowXml = (cells, row) =>
  `<row r="${row}">${each(cells, (value, column) => cellXml(value, String.fromCharCode(64 + column) + row))}</row>`;

const relation = (id, type, target) => `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;

/** An .xlsx file with a sheet for each list of rows. A cell is text, a number, a Date or null. */
export const workbook = (...sheets) => {
  const names = each(sheets, (_, n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="r${n}"/>`);
  const relations = each(sheets, (_, n) => relation(`r${n}`, 'worksheet', `worksheets/sheet${n}.xml`));
  const parts = [
    ['workbook.xml', part('workbook', `<sheets>${names}</sheets>`)],
    ['_rels/workbook.xml.rels', `<Relationships>${relations}${relation('r0', 'styles', 'styles.xml')}</Relationships>`],
    ['styles.xml', part('styleSheet', '<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>')],
    ...sheets.map((rows, index) => [
      `worksheets/sheet${index + 1}.xml`,
      part('worksheet', `<sheetData>${each(rows, rowXml)}</sheetData>`),
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [`xl/${path}`, strToU8(xml)]))));
};
