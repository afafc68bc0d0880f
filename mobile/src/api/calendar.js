export default (http) => ({
  month: (month) => http.list('/calendar', { month }),
  upcoming: () => http.list('/calendar/upcoming'),
  streak: (timeZone) => http.get('/streak', { timeZone }),
  link: () => http.get('/me/calendar-link'),
  replaceLink: () => http.put('/me/calendar-link'),
  removeLink: () => http.delete('/me/calendar-link'),
});
