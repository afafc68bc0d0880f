import { sendRenewalReminders } from '../controllers/memberships.js';

export default {
  renewalReminders: { cron: '*/5 * * * *', run: sendRenewalReminders },
};
