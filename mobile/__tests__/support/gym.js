import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { createWorld } from '../../../test/standins/world';
import { at } from '../../../test/support/classes';
import { PASS } from '../../../test/support/memberships';
import { createApi } from '../../src/api';

export const PASSWORD = 'chalk and barbells';

/** A box on the in-memory API. Its people are `{id, name, email, token, refreshToken, api}`. */
export const createGym = async (fields) => {
  const world = createWorld();

  const signUp = async (name) => {
    const email = `person${world.users.length}@example.com`;
    const { user, ...tokens } = await createApi(world.requestWith(() => null)).auth.signUp({
      name,
      email,
      password: PASSWORD,
    });
    return { ...user, ...tokens, api: createApi(world.requestWith(() => tokens.token)) };
  };

  const admin = await signUp('Ada Lindqvist');
  const box = await admin.api.boxes.create({ name: 'Forge Fitness', timeZone: 'UTC', ...fields });
  const post = (person, path, body) => person.api.send({ method: 'POST', path, body });

  /** A `plan` of null leaves them with no membership. */
  const addMember = async (name, plan = PASS) => {
    const person = await signUp(name);
    await person.api.boxes.join({ code: box.joinCode });
    if (plan) {
      const { id: planId } = await post(admin, `/boxes/${box.id}/plans`, plan);
      const { id } = await post(person, `/boxes/${box.id}/memberships`, { planId });
      await post(admin, `/memberships/${id}/activate`);
    }
    return person;
  };

  const addClass = (time, more) =>
    post(admin, `/boxes/${box.id}/classes`, {
      type: 'WOD',
      coachId: admin.id,
      start: at(time),
      durationMin: 60,
      capacity: 16,
      ...more,
    });

  const addWorkout = (benchmark, more) =>
    post(admin, `/boxes/${box.id}/workouts`, { ...BENCHMARKS.find(({ title }) => title === benchmark), ...more });

  return { world, box, admin, member: await addMember('Mia Tanaka'), signUp, addMember, addClass, addWorkout };
};
