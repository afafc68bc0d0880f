import { changesInput } from '@kettlehour/rules/inputs/changes';
import { coachProfileInput, profileInput } from '@kettlehour/rules/inputs/profile';
import { exportMyData } from '../controllers/personalData.js';
import { encodePhoto, removePhoto, setPhoto, showPhoto } from '../controllers/photos.js';
import { changeCoachProfile, editCoachProfile, editProfile, showBoxInfo } from '../controllers/profiles.js';
import { anyone, member, signedIn, staff } from '../middleware/access.js';
import { photoUpload } from '../middleware/photoUpload.js';

export default {
  'PATCH /me': { access: signedIn, body: profileInput, handle: editProfile },
  'GET /me/export': { access: signedIn, rate: 'exports', handle: exportMyData },
  'PUT /me/photo': { access: signedIn, rate: 'photos', upload: photoUpload, prepare: encodePhoto, handle: setPhoto },
  'DELETE /me/photo': { access: signedIn, handle: removePhoto },
  // An image view sends no token. The address is random, and given only to those who may see the person.
  'GET /photos/:id': { access: anyone, handle: showPhoto },
  'GET /boxes/:id/info': { access: member(), handle: showBoxInfo },
  'PUT /boxes/:id/coach-profile': { access: staff(), body: coachProfileInput, handle: editCoachProfile },
  'PATCH /boxes/:id/coach-profile': { access: staff(), body: changesInput, handle: changeCoachProfile },
};
