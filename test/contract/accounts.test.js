import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createPlan, PASS } from '../support/memberships.js';
import { describeContract } from './backends.js';

describeContract('Accounts, boxes and memberships', (backend) => {
  it('signs in whoever signed up, however the address is typed', async () => {
    const { id, email, password } = await backend.signUp('Ann');
    const stranger = backend.clientFor();
    const login = await stranger.post('/auth/sign-in', { email: ` ${email.toUpperCase()} `, password });

    assert.deepEqual(await backend.clientFor(login.token).get('/me'), {
      user: {
        id,
        name: 'Ann',
        email,
        emailProved: false,
        photoUrl: null,
        weightUnit: 'kg',
        clock: '24h',
        dateOrder: 'day_first',
        createdAt: backend.clock.now(),
      },
      boxes: [],
    });
    await assert.rejects(stranger.post('/auth/sign-in', { email, password: 'a wrong guess' }), {
      status: 401,
      code: 'wrong_sign_in',
    });
    await assert.rejects(stranger.post('/auth/sign-up', { name: 'Bo', email, password }), {
      status: 409,
      code: 'email_taken',
    });
    await assert.rejects(stranger.get('/me'), { status: 401, code: 'signed_out' });
  });

  it('makes the creator of a box its admin, and shows only admins the join code', async () => {
    const { box } = await backend.openGym({ timeZone: 'Europe/Oslo' });
    const ann = await backend.signUp('Ann');
    const { joinCode, ...shared } = box;

    await assert.rejects(ann.get(`/boxes/${box.id}/plans`), { status: 404 });
    await assert.rejects(ann.post('/boxes/join', { code: 'ZZZZZZZZ' }), { status: 404, code: 'unknown_code' });
    const joined = await ann.post('/boxes/join', { code: joinCode.toLowerCase() });

    assert.equal(box.role, 'admin');
    assert.deepEqual(joined, { ...shared, role: 'member', leaderboardOptIn: false, monthlyOptIn: false });
    assert.deepEqual((await ann.get('/me')).boxes, [joined]);
    await assert.rejects(ann.post(`/boxes/${box.id}/plans`, PASS), { status: 403 });
  });

  it('keeps a requested plan pending until the admin activates it', async () => {
    const gym = await backend.openGym();
    const ann = await backend.signUp('Ann');
    await ann.post('/boxes/join', { code: gym.box.joinCode });
    const plan = await createPlan(gym, PASS);
    assert.deepEqual((await ann.get(`/boxes/${gym.box.id}/plans`)).items, [plan]);

    const request = await ann.post(`/boxes/${gym.box.id}/memberships`, { planId: plan.id });
    assert.equal(request.status, 'pending');
    const active = await gym.admin.post(`/memberships/${request.id}/activate`);

    const period = { start: '2027-03-01', end: '2027-05-29', classesLeft: 10, daysLeft: 89 };
    assert.deepEqual(active, { ...request, ...period, status: 'active', phase: 'active' });
    assert.deepEqual(await ann.get(`/boxes/${gym.box.id}/memberships`), { items: [active], reminderId: null });
  });
});
