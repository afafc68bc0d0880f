import { z } from 'zod';
import { date, timeZone } from './fields.js';

const MONTH = 'Choose a month like 2027-03';
const firstDay = date();

export const month = () => z.string(MONTH).refine((text) => firstDay.safeParse(`${text}-01`).success, MONTH);

export const calendarInput = z.object({ month: month() });

export const streakInput = z.object({ timeZone: timeZone() });
