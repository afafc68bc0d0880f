import { sendRenewalReminders } from '../services/renewalReminders.js';

export default {
  renewalReminders: { cron: '*/5 * * * *', run: sendRenewalReminders },
};
