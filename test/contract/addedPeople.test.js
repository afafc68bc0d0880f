import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addGuest, addPerson } from '../support/addedPeople.js';
import { at, createClass, lineUpOf } from '../support/classes.js';
import { previewClosing } from '../support/closures.js';
import { readFeed } from '../support/community.js';
import { describeContract } from './backends.js';

describeContract('People without an account', (backend) => {
  it('lets a guest in once, as owing, and counts them in the feed without their name', async () => {
    const gym = await backend.openGym();
    const session = await createClass(gym, { start: at('05:00') });
    const { id: userId, name: guestName, booking } = await addGuest(gym, session, ' Gus  Field ');
    const again = await gym.admin.post(`/classes/${session.id}/walk-ins`, { userId, guestName, owing: true });
    assert.deepEqual([again.id, again.owing], [booking.id, true]);
    assert.deepEqual(await lineUpOf(gym, session), ['Gus Field checked_in']);
    const [{ payload }] = await readFeed(gym, gym.admin);
    assert.deepEqual([payload.count, payload.faces], [1, []]);
  });

  it('names a guest as untold, and does not count them among those who are told', async () => {
    const gym = await backend.openGym();
    const session = await createClass(gym);
    const { id, name } = await addGuest(gym, session);
    await gym.admin.put(`/classes/${session.id}/roster/${id}`, { status: 'booked' });
    const untold = [{ id, name, phone: null }];

    const move = await gym.admin.post(`/classes/${session.id}/change-impact`, { start: at('19:00') });
    assert.deepEqual([move.people, move.untold], [0, untold]);
    assert.deepEqual(await gym.admin.get(`/classes/${session.id}/announcement-reach`), { people: 0, muted: 0, untold });
    const date = session.start.slice(0, 10);
    assert.deepEqual((await previewClosing(gym, date, date)).untold, untold);
  });

  it('lists an added member with what the box knows of them', async () => {
    const gym = await backend.openGym();
    const details = { email: 'nora@example.com', phone: '555 0100', memberSince: '2020-01-06' };
    const nora = await addPerson(gym, 'Nora Berg', details);
    assert.deepEqual(nora, { ...nora, ...details, noAccount: true, veteran: true, planName: null });
    const { items } = await gym.admin.get(`/boxes/${gym.box.id}/members`);
    assert.deepEqual(
      items.filter(({ noAccount }) => noAccount),
      [nora],
    );
  });
});
