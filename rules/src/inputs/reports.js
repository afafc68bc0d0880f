import { z } from 'zod';
import { month } from './calendar.js';
import { oneOf, phone, whole } from './fields.js';

export const exportQuery = z.object({
  separator: oneOf(['comma', 'semicolon'], 'comma or semicolon').default('comma'),
});

export const classExportQuery = exportQuery.extend({ year: whole(1970, 2199).optional() });

export const monthReportQuery = z.object({ month: month().optional() });

export const phoneInput = z.object({ phone: phone() });
