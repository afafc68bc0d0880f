import { z } from 'zod';
import { date, flag, optional, paragraph } from './fields.js';

export const MAX_ANNOUNCEMENT_LENGTH = 500;

export const classAnnouncementInput = z.object({
  text: paragraph(MAX_ANNOUNCEMENT_LENGTH).min(1, 'Enter a message'),
  email: flag().default(false),
});

export const boxAnnouncementInput = classAnnouncementInput.extend({ until: optional(date()) });
