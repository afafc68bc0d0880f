export default {
  'GET /calendar': { allow: 'signedIn', request: () => ({ query: { month: '2027-03' } }) },
  'GET /calendar/upcoming': { allow: 'signedIn' },
  'GET /streak': { allow: 'signedIn', request: () => ({ query: { timeZone: 'Europe/Oslo' } }) },
  'GET /me/calendar-link': { allow: 'signedIn' },
  'PUT /me/calendar-link': { allow: 'signedIn' },
  'DELETE /me/calendar-link': { allow: 'signedIn' },
  'GET /calendars/:token/classes.ics': {
    allow: 'anyone',
    request: async ({ member }) => ({
      params: { token: (await member.put('/me/calendar-link')).url.split('/').at(-2) },
    }),
  },
};
