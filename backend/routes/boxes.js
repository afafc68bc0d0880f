import { boxInput, joinBoxInput, optInsInput } from '@kettlehour/rules/inputs/boxes';
import { checkJoinCode, createBox, joinBox, limitNewBoxes, setOptIns } from '../controllers/boxes.js';
import { member, signedIn } from '../middleware/access.js';

export default {
  'POST /boxes': { access: signedIn, body: boxInput, prepare: limitNewBoxes, handle: createBox },
  'POST /boxes/join': { access: signedIn, body: joinBoxInput, prepare: checkJoinCode, handle: joinBox },
  'PATCH /boxes/:id/me': { access: member(), body: optInsInput, lock: true, handle: setOptIns },
};
