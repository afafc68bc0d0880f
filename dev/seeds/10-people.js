import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { insertBox, insertMember } from '../../backend/database/queries/boxes.js';
import { insertUser } from '../../backend/database/queries/users.js';
import { BOXES } from './gym/boxes.js';
import { ALEX, DANA, JON, MAYA, NOOR, SOFIA } from './gym/people.js';

export const PASSWORD = 'kettlebell-swing';

const login = ({ name, email, role }, note) => ({ name, email, password: PASSWORD, role, note });

export const logins = [
  login(MAYA, 'Unlimited plan, in two boxes'),
  login(JON, 'On a 10-class pass'),
  login(SOFIA, 'Three classes a week, with a pause ahead'),
  login(DANA, 'Runs the morning classes'),
  login(ALEX, 'Owns Northside Barbell'),
  login(NOOR, 'Just joined, no membership yet'),
];

export const seed = async ({ tx, now, passwordHashOf }) => {
  const passwordHash = await passwordHashOf(PASSWORD);
  const daysAgo = (days) => new Date(epochMs(now) - days * DAY_MS).toISOString();

  for (const { id, name, email, joinedDaysAgo } of new Set(BOXES.flatMap(({ people }) => people))) {
    await insertUser(tx, { id, name, email, passwordHash, emailProved: true, createdAt: daysAgo(joinedDaysAgo) });
  }
  for (const box of BOXES) {
    await insertBox(tx, { id: box.id, ...box.details, createdAt: daysAgo(box.people[0].joinedDaysAgo) });
    for (const { id, role, specialty, bio, division, optedIn, joinedDaysAgo } of box.people) {
      const optIns = { leaderboardOptIn: optedIn, monthlyOptIn: optedIn, optInAsked: joinedDaysAgo > 0 };
      await insertMember(tx, {
        boxId: box.id,
        userId: id,
        role,
        specialty,
        bio,
        division,
        // The app opens on the box that was joined first.
        joinedAt: daysAgo(joinedDaysAgo - BOXES.indexOf(box)),
        ...optIns,
      });
    }
  }
};
