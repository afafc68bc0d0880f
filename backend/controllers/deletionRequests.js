import { randomUUID } from 'node:crypto';
import { id } from '@kettlehour/rules/inputs/fields';
import { boxFatesInput } from '@kettlehour/rules/inputs/profile';
import { Refusal } from '@kettlehour/rules/refusal';
import { listSoleAdminBoxes, listSuccessors } from '../database/queries/boxMembers.js';
import {
  findDeletionRequest,
  finishDeletionRequest,
  saveDeletionRequest,
} from '../database/queries/deletionRequests.js';
import { consumeCode, refundCodeAttempt } from '../database/queries/signInCodes.js';
import { pageResponse, seeOther } from '../middleware/replies.js';
import { readFate, renderBoxesStep } from '../pages/boxFates.js';
import { renderAddressStep, renderCodeStep, renderDeleted } from '../pages/deletion.js';
import { wrongCode } from '../services/codes.js';
import { deleteAccount, listBoxesToLock } from '../services/leaving.js';
import { enqueueCodeTo, guessCode } from '../services/signInCodes.js';

const WRONG_CODE_STATUS = 403;

const expired = () =>
  new Refusal(404, 'not_found', 'That page has expired. If you had not finished, ask for a new code');

const addressPage = ({ operator }, { email, refusal } = {}) =>
  pageResponse(renderAddressStep({ operator, requestId: randomUUID(), email, refusal }), refusal?.status);

/** Shows where a request stands now, whichever form led here. */
const requestPage = async ({ db, settings, refusal }, requestId, isResent) => {
  const request = await findDeletionRequest(db, requestId);
  if (!request) return addressPage(settings, { refusal: expired() });
  if (request.isDone) return pageResponse(renderDeleted());
  return pageResponse(renderCodeStep({ request, nextRequestId: randomUUID(), isResent, refusal }), refusal?.status);
};

export const showDeletionForm = ({ settings }) => addressPage(settings);

export const showDeletionRequest = (call) => requestPage(call, call.params.id, call.query?.resent);

/** Answers alike whether or not the address has an account. */
export const requestDeletion = async ({ tx, body: { requestId, formerId, email } }) => {
  if (await saveDeletionRequest(tx, { id: requestId, email, askedAt: tx.now })) {
    await enqueueCodeTo(tx, 'mailDeletionCode', email);
  }
  return seeOther(`/delete-account/${requestId}${formerId ? '?resent=yes' : ''}`);
};

/** Whoever is refused a new code can still enter the one that they have. */
export const showRefusedRequest = ({ form, ...call }) => {
  const formerId = id().safeParse(form.formerId).data;
  if (formerId) return requestPage(call, formerId);
  return addressPage(call.settings, { email: String(form.email ?? ''), refusal: call.refusal });
};

export const checkDeletionCode = async ({ params, body: { code }, ...call }) => {
  const request = await findDeletionRequest(call.db, params.id);
  if (!request || request.isDone) throw expired();
  const stored = await guessCode(call, { email: request.email, code, purpose: 'deletion' }, WRONG_CODE_STATUS);
  // A box's last admin sends the right code more than once.
  await refundCodeAttempt(call.db, stored);
  return { stored, boxIds: await listBoxesToLock(call.db, stored.userId) };
};

const listBoxesToSettle = async (tx, userId) => {
  const withSuccessors = async (box) => ({ ...box, successors: await listSuccessors(tx, box.id, userId) });
  return Promise.all((await listSoleAdminBoxes(tx, userId)).map(withSuccessors));
};

const withErrors = (fates, { issues }) =>
  fates.map((fate, index) => ({ ...fate, error: fate.way && issues.find(({ path }) => path[1] === index)?.message }));

export const confirmDeletion = async ({ tx, params, body, stored, boxIds }) => {
  const outcome = seeOther(`/delete-account/${params.id}`);
  const request = await findDeletionRequest(tx, params.id);
  if (!request || request.isDone) return outcome;

  const boxes = await listBoxesToSettle(tx, stored.userId);
  const fates = boxes.map((box) => readFate(body, box));
  const { data, error } = boxFatesInput(boxes).safeParse({ boxes: fates });
  if (error)
    return pageResponse(renderBoxesStep({ request, code: body.code, boxes, fates: withErrors(fates, error) }), 409);

  if (!(await consumeCode(tx, stored))) throw wrongCode(WRONG_CODE_STATUS);
  await deleteAccount(tx, stored.userId, { boxIds, fates: data.boxes });
  await finishDeletionRequest(tx, request.id);
  return outcome;
};
