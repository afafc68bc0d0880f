import { z } from 'zod';
import { date, timeZone } from './fields.js';

const MONTH = 'Choose a month like 2027-03';
const firstDay = date();

export const calendarInput = z.object({
  month: z.string(MONTH).refine((month) => firstDay.safeParse(`${month}-01`).success, MONTH),
});

export const streakInput = z.object({ timeZone: timeZone() });
