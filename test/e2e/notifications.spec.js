import { addAthlete, at, book, createClass } from '../support/classes.js';
import { button, checkScreen, classCard, expect, test, text } from './support/index.js';

// Runs in the page. A headless browser shows no notifications, so this notes what the gateway asks it to show.
const noteNotifications = () => {
  window.shown = [];
  window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) {
      window.shown.push(Object.assign(this, { words: `${title}: ${body}` }));
    }
    close() {}
  };
};

test('Acceptance 2: Waitlist promotion', async ({ server, openApp, byLocale }) => {
  const [monday, six] = byLocale(['Mon 1 Mar', '18:00'], ['Mon, Mar 1', '6:00 PM']);
  const gym = await server.createGym();
  const [ann, bo] = [
    await addAthlete(server, gym, { name: 'Ann Ito' }),
    await addAthlete(server, gym, { name: 'Bo Dahl' }),
  ];
  await book(ann, await createClass(gym, { capacity: 1 }));
  const [a, b] = [await openApp(ann), await openApp(bo)];
  await b.addInitScript(noteNotifications);
  await b.reload();
  await button(b, 'Book').click();
  await expect(classCard(b, `${six} WOD`)).toContainText('Waitlist #1');

  await text(a, six).click();
  await button(a, 'Cancel booking').click();
  await button(a.getByRole('dialog'), 'Cancel booking').click();

  await expect
    .poll(() => b.evaluate(() => window.shown.map(({ words }) => words)))
    .toEqual([`You're off the waitlist: You have a spot in WOD on ${monday} at ${six}.`]);
  await expect(classCard(b, `${six} WOD`)).toContainText('Booked');
  await b.evaluate(() => window.shown[0].onclick());
  await expect(button(b, 'Cancel booking')).toBeVisible();
});

test('what was missed while away is in the inbox, and opens in its own box', async ({ server, openApp }) => {
  server.clock.set(at('16:20', '2027-02-28'));
  const [home, harbour] = await Promise.all([server.createGym(), server.createGym({ name: 'Harbour Strength' })]);
  const athlete = await addAthlete(server, harbour);
  await server.join(home.box, athlete);
  const rowing = await createClass(harbour, { type: 'Rowing' });
  const lifting = await createClass(harbour, { type: 'Olympic Lifting', start: at('12:15') });
  for (const session of [rowing, lifting]) await book(athlete, session);
  await harbour.admin.delete(`/classes/${lifting.id}`);
  server.clock.set(at('05:00'));
  await harbour.admin.patch(`/classes/${rowing.id}`, { start: at('19:00') });

  const page = await openApp(athlete, { boxId: home.box.id });
  await button(page, 'Notifications, 3 unread').click();
  await expect(text(page, 'Yesterday')).toBeVisible();
  await checkScreen(page, 'inbox');
  await text(page, 'Rowing on Mon 1 Mar at 18:00 has moved to 19:00.').click();
  await expect(page.getByRole('alert')).toHaveText(/Changed box to Harbour Strength/);
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Harbour Strength, change box')).toBeVisible();

  await button(page, 'Notifications, 2 unread').click();
  await button(page, 'Mark all read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await expect.poll(() => athlete.get('/notifications/unread')).toEqual({ count: 0 });
});
