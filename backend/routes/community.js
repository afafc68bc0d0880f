import { month } from '@kettlehour/rules/inputs/calendar';
import { changesInput } from '@kettlehour/rules/inputs/changes';
import { boardsQuery, partQuery, reviewInput } from '@kettlehour/rules/inputs/community';
import { id, instant } from '@kettlehour/rules/inputs/fields';
import { giveCheer, showFeed, takeCheerBack } from '../controllers/feed.js';
import { showBoards, showLeaderboard } from '../controllers/leaderboards.js';
import { showHallOfFame, showMonth } from '../controllers/months.js';
import { changeReview, removeReview, saveReview, showMyReview, showReviewPrompt } from '../controllers/reviews.js';
import { member } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const classMember = member('classes', 'class');
const cardMember = member('feed_items', 'card');

export default {
  'GET /classes/:id/leaderboard': { access: classMember, query: partQuery, handle: showLeaderboard },
  'GET /boxes/:id/boards': { access: member(), query: boardsQuery, handle: showBoards },
  'GET /boxes/:id/feed': { access: member(), query: pageQuery(instant(), id()), handle: showFeed },
  'PUT /feed-items/:id/cheer': { access: cardMember, handle: giveCheer },
  'DELETE /feed-items/:id/cheer': { access: cardMember, handle: takeCheerBack },
  'GET /boxes/:id/month': { access: member(), handle: showMonth },
  'GET /boxes/:id/hall-of-fame': { access: member(), query: pageQuery(month()), handle: showHallOfFame },
  'GET /classes/:id/review': { access: classMember, handle: showMyReview },
  'PUT /classes/:id/review': { access: classMember, body: reviewInput, handle: saveReview },
  'PATCH /classes/:id/review': { access: classMember, body: changesInput, handle: changeReview },
  'DELETE /classes/:id/review': { access: classMember, handle: removeReview },
  'GET /boxes/:id/review-prompt': { access: member(), handle: showReviewPrompt },
};
