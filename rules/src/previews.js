import { ruleRefusal } from './refusal.js';

/** Refuses a change that would no longer do what its caller agreed to, if they sent the token of that impact. */
export const requireAgreed = ({ token }, impactToken) => {
  if (impactToken && impactToken !== token) {
    throw ruleRefusal('impact_changed', 'What this would affect has just changed. Check and confirm again');
  }
};
