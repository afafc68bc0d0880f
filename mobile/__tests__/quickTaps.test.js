import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { at } from '../../test/support/classes';
import { TapGuard, useAnswerFirst } from '../components';
import { useRunStore } from '../src/stores/timer';
import { createGym, openApp, pass, tap } from './support';

// A busy phone delivers a second tap after a control has shown its choice, and before the screen has followed.

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

// The screen follows, a held tap is passed on, and the screen follows that.
const catchUp = async () => {
  for (let step = 0; step < 3; step += 1) await pass(30);
};

const openAndRest = async (options) => {
  await openApp(gym, options);
  await pass(1000);
};

test("Book does not book the old day's class under a newly chosen day", async () => {
  await gym.addClass('18:00');
  const tuesday = await gym.addClass('18:00', { start: at('18:00', '2027-03-02') });
  await openAndRest();
  press('Tuesday 2 March', 'radio');
  expect(screen.getByRole('radio', { name: 'Tuesday 2 March' })).toBeChecked();
  press('Book');
  await catchUp();
  expect(gym.world.bookings).toEqual([]);

  await tap('Book');
  expect(gym.world.bookings).toMatchObject([{ sessionId: tuesday.id }]);
});

test('a day that is corrected at once is the one that opens, and Book does not overtake it', async () => {
  await gym.addClass('18:00');
  await gym.addClass('18:00', { start: at('18:00', '2027-03-02') });
  await gym.addClass('18:00', { start: at('18:00', '2027-03-03') });
  await openAndRest();
  press('Tuesday 2 March', 'radio');
  press('Wednesday 3 March', 'radio');
  press('Book');
  await catchUp();
  expect(screen.getByRole('radio', { name: 'Wednesday 3 March' })).toBeChecked();
  expect(gym.world.bookings).toEqual([]);
});

test('Start waits for a newly chosen mode, and runs that one', async () => {
  await openAndRest({ open: ['TimerSetup'] });
  press('Tabata', 'radio');
  press('Start');
  await catchUp();
  expect(useRunStore.getState().run.mode).toBe('tabata');
});

test('a second choice stays shown while the first is passed on, so that a third tap counts from it', () => {
  const useWeek = () => {
    const [value, onChange] = useState(0);
    return useAnswerFirst({ value, onChange });
  };
  const { result } = renderHook(useWeek, { wrapper: TapGuard });
  const due = [];
  const timeouts = jest.spyOn(globalThis, 'setTimeout').mockImplementation((work) => due.push(work));
  const next = () => act(() => result.current.onChange(result.current.value + 1));
  next();
  next();
  act(due.shift());
  next();
  timeouts.mockRestore();
  for (const work of due) act(work);
  expect(result.current.value).toBe(3);
});

test('a double tap on the mode switches once', async () => {
  await openAndRest({ person: gym.admin, mode: 'coach' });
  press('Switch to member mode');
  press('Switch to coach mode');
  await pass(1000);
  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});
