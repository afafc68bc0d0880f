import { z } from 'zod';
import { searchKey } from '../typed.js';
import { knownPassword, personName, preferenceFields } from './accounts.js';
import { id, line, optional, paragraph } from './fields.js';

export const MAX_BIO = 300;
export const MAX_PHOTO_MB = 12;

export const profileInput = z.object({ name: personName().optional(), ...preferenceFields });

export const coachProfileInput = z.object({
  specialty: optional(line('a specialty', 60)).transform((text) => text ?? ''),
  bio: paragraph(MAX_BIO).default(''),
});

export const confirmsBoxName = (typed, box) => searchKey(typed) === searchKey(box.name);

export const typeToClose = (box) => `Type "${box.name}" to close it`;

const boxName = () => line('the name of the box', 200);
const successor = () => id('who takes over');

export const closeBoxInput = z.object({ name: boxName() });

/** The last admin names who takes over. */
export const leaveBoxInput = z.object({ successorId: optional(successor()) });

const boxFate = z.object({ boxId: id('a box'), successorId: optional(successor()), name: optional(boxName()) });

/** `boxes` says what becomes of each box with no other admin: a successor, or its typed name to close it. */
export const deleteAccountInput = z.object({
  password: knownPassword(),
  boxes: z.array(boxFate, 'Send a list').max(200, 'List at most 200 boxes').default([]),
});

const chosenFate = (box) =>
  z.discriminatedUnion('way', [
    z.object({ way: z.literal('handOver'), boxId: id(), successorId: successor() }),
    z.object({
      way: z.literal('close'),
      boxId: id(),
      name: boxName().refine((typed) => confirmsBoxName(typed, box), typeToClose(box)),
    }),
  ]);

/** The same choices as a form holds them, one for each of `boxes`. Only the chosen `way`'s field is kept. */
export const boxFatesInput = (boxes) => z.object({ boxes: z.tuple(boxes.map(chosenFate)) });
