const NEW_BOX = {
  name: 'Fjord Barbell',
  timeZone: 'Europe/Oslo',
  address: 'Kaigata 4, Oslo',
  phone: '+47 22 00 00 00',
  email: 'hei@example.com',
  website: 'example.com',
  lat: 59.91,
  lng: 10.75,
  termsText: 'Put your plates back.',
};

export default {
  'POST /boxes': { allow: 'signedIn', request: () => ({ body: NEW_BOX }) },
  'POST /boxes/join': { allow: 'signedIn', request: ({ box }) => ({ body: { code: box.joinCode } }) },
  'PATCH /boxes/:id': { allow: 'admin', request: () => ({ body: { ...NEW_BOX, bookingWindowDays: 14 } }) },
  'POST /boxes/:id/join-code': { allow: 'admin' },
  'PATCH /boxes/:id/me': {
    allow: 'member',
    request: () => ({ body: { leaderboardOptIn: true, monthlyOptIn: false, division: 'women' } }),
  },
};
