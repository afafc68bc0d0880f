import { boxChangeInput, boxInput, joinBoxInput, optInsInput } from '@kettlehour/rules/inputs/boxes';
import {
  changeBox,
  checkJoinCode,
  createBox,
  joinBox,
  limitNewBoxes,
  replaceJoinCode,
  setOptIns,
} from '../controllers/boxes.js';
import { admin, member, signedIn } from '../middleware/access.js';

export default {
  'POST /boxes': { access: signedIn, body: boxInput, prepare: limitNewBoxes, handle: createBox },
  'POST /boxes/join': { access: signedIn, body: joinBoxInput, prepare: checkJoinCode, handle: joinBox },
  'PATCH /boxes/:id': { access: admin(), body: boxChangeInput, lock: true, handle: changeBox },
  'POST /boxes/:id/join-code': { access: admin(), lock: true, handle: replaceJoinCode },
  'PATCH /boxes/:id/me': { access: member(), body: optInsInput, lock: true, handle: setOptIns },
};
