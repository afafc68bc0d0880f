const csv = { allow: 'admin', request: () => ({ query: { separator: 'semicolon' } }) };
const ofMember = { allow: 'admin', request: ({ member }) => ({ params: { userId: member.id } }) };

export default {
  'GET /boxes/:id/month-report': { allow: 'admin', request: () => ({ query: { month: '2027-02' } }) },
  'GET /boxes/:id/slipping': { allow: 'admin' },
  'PUT /boxes/:id/members/:userId/contacted': ofMember,
  'DELETE /boxes/:id/members/:userId/contacted': ofMember,
  'GET /boxes/:id/exports/memberships.csv': csv,
  'GET /boxes/:id/exports/attendance.csv': csv,
  'GET /boxes/:id/exports/results.csv': csv,
};
