const csv = { allow: 'admin', request: () => ({ query: { separator: 'semicolon' } }) };

export default {
  'GET /boxes/:id/exports/attendance.csv': csv,
  'GET /boxes/:id/exports/results.csv': csv,
};
