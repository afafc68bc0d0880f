import { Readable } from 'node:stream';
import { chunksOf } from '@kettlehour/rules/lists';
import { keepHistoryOf } from '../database/queries/closedBoxes.js';
import {
  findOwnPhoto,
  listPersonalKeys,
  listPersonalPage,
  listPersonalRows,
  PERSONAL_TABLES,
} from '../database/queries/personalData.js';
import { findUser } from '../database/queries/users.js';
import { fileResponse } from '../middleware/replies.js';
import { inTurn } from '../services/exports.js';

const PAGE_SIZE = 100;

const readHead = async (db, userId, now) => {
  await keepHistoryOf(db, userId);
  const user = await findUser(db, userId);
  const photo = await findOwnPhoto(db, userId);
  return { exportedAt: now, user, photo: photo ? `data:image/jpeg;base64,${photo.jpeg.toString('base64')}` : null };
};

async function* readPages(db, source, userId) {
  if (!source.pagedBy) return yield inTurn(listPersonalRows, db, source, userId);
  for (const keys of chunksOf(await inTurn(listPersonalKeys, db, source, userId), PAGE_SIZE)) {
    yield inTurn(listPersonalPage, db, source, userId, keys);
  }
}

const withoutBrackets = (value) => JSON.stringify(value).slice(1, -1);

async function* writeJson(db, userId, head) {
  yield `{${withoutBrackets(head)}`;
  for (const [section, source] of Object.entries(PERSONAL_TABLES)) {
    yield `,"${section}":[`;
    let comma = '';
    for await (const rows of readPages(db, source, userId)) {
      if (rows.length === 0) continue;
      yield comma + withoutBrackets(rows);
      comma = ',';
    }
    yield ']';
  }
  yield '}';
}

export const exportMyData = async ({ db, user, now }) => {
  const json = writeJson(db, user.id, await inTurn(readHead, db, user.id, now));
  return fileResponse('application/json; charset=utf-8', Readable.from(json, { objectMode: false }));
};
