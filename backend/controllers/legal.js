import { pageResponse } from '../middleware/replies.js';
import { renderPrivacy } from '../pages/privacy.js';
import { renderTerms } from '../pages/terms.js';

export const showPrivacy = ({ settings }) => pageResponse(renderPrivacy(settings.operator));

export const showTerms = ({ settings }) => pageResponse(renderTerms(settings.operator));
