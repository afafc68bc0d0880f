import { findOwnPhoto, listPersonalRows, PERSONAL_TABLES } from '../database/queries/personalData.js';
import { findUser } from '../database/queries/users.js';

export const exportMyData = async ({ db, user, now }) => {
  const data = { exportedAt: now, user: await findUser(db, user.id) };
  // One at a time, so that an export takes one connection from the pool.
  for (const [section, source] of Object.entries(PERSONAL_TABLES)) {
    data[section] = await listPersonalRows(db, source, user.id);
  }
  const photo = await findOwnPhoto(db, user.id);
  return { ...data, photo: photo ? `data:image/jpeg;base64,${photo.jpeg.toString('base64')}` : null };
};
