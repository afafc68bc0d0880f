import { sendLetter } from '../mail/send.js';

export default {
  mail: { run: ({ payload: { userId, ...letter }, ...context }) => sendLetter(context, userId, letter) },
};
