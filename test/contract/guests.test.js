import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addGuest } from '../support/addedPeople.js';
import { at, createClass, lineUpOf } from '../support/classes.js';
import { readFeed } from '../support/community.js';
import { describeContract } from './backends.js';

describeContract('Guests', (backend) => {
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
});
