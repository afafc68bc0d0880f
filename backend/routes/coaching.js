import {
  analyticsQuery,
  draftInput,
  noteInput,
  rosterResultInput,
  whoseQuery,
} from '@kettlehour/rules/inputs/coaching';
import { id, instant } from '@kettlehour/rules/inputs/fields';
import { showAnalytics, showAthlete, showClassReviews, showReviews, showVisitors } from '../controllers/analytics.js';
import { saveDraft, showDraft, showOpenDrafts } from '../controllers/drafts.js';
import { removeNote, saveNote, showNotes } from '../controllers/notes.js';
import { postFromRoster, showRoster } from '../controllers/roster.js';
import { staff } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const classStaff = staff('classes', 'class');
const reviewsQuery = pageQuery(instant(), id()).extend(whoseQuery.shape);

export default {
  'GET /classes/:id/roster': { access: classStaff, handle: showRoster },
  'PUT /classes/:id/results/:userId': {
    access: classStaff,
    body: rosterResultInput,
    keyed: true,
    handle: postFromRoster,
  },
  'GET /classes/:id/draft': { access: classStaff, handle: showDraft },
  'PUT /classes/:id/draft': { access: classStaff, body: draftInput, handle: saveDraft },
  'GET /boxes/:id/drafts': { access: staff(), handle: showOpenDrafts },
  'GET /boxes/:id/visitors': { access: staff(), handle: showVisitors },
  'GET /boxes/:id/athletes/:userId': { access: staff(), handle: showAthlete },
  'GET /boxes/:id/athletes/:userId/notes': { access: staff(), handle: showNotes },
  'PUT /boxes/:id/notes/:noteId': { access: staff(), body: noteInput, keyed: true, handle: saveNote },
  'DELETE /notes/:id': { access: staff('coach_notes', 'note'), keyed: true, handle: removeNote },
  'GET /boxes/:id/analytics': { access: staff(), query: analyticsQuery, handle: showAnalytics },
  'GET /boxes/:id/reviews': { access: staff(), query: reviewsQuery, handle: showReviews },
  'GET /classes/:id/reviews': { access: classStaff, handle: showClassReviews },
};
