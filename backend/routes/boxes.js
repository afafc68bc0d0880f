import { boxChangeInput, boxInput, joinBoxInput, optInsInput } from '@kettlehour/rules/inputs/boxes';
import {
  changeBox,
  checkBoxReplay,
  checkJoinCode,
  createBox,
  joinBox,
  limitNewBoxes,
  replaceJoinCode,
  setOptIns,
} from '../controllers/boxes.js';
import { admin, member, signedIn } from '../middleware/access.js';

export default {
  'POST /boxes': {
    access: signedIn,
    body: boxInput,
    prepare: limitNewBoxes,
    handle: createBox,
    checkReplay: checkBoxReplay,
  },
  'POST /boxes/join': {
    access: signedIn,
    body: joinBoxInput,
    prepare: checkJoinCode,
    handle: joinBox,
    checkReplay: checkBoxReplay,
  },
  'PATCH /boxes/:id': { access: admin(), body: boxChangeInput, handle: changeBox },
  'POST /boxes/:id/join-code': { access: admin(), handle: replaceJoinCode },
  'PATCH /boxes/:id/me': { access: member(), body: optInsInput, handle: setOptIns },
};
