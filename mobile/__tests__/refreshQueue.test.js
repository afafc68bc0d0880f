import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { hearOfChange } from '../src/api/commits';
import { createQueryClient } from '../src/services/queryCache';
import { createRefreshQueue, refreshAfterWrite, refreshQueries } from '../src/services/refresh';
import { pass } from './support';

test('a change is read though the list fetches its next page first', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.feed('box');
  let news = 'old';
  const paging = { queryKey, queryFn: async () => news, initialPageParam: 0, getNextPageParam: () => 1 };
  const list = new InfiniteQueryObserver(queryClient, paging);
  const unsubscribe = list.subscribe(() => {});
  const queue = createRefreshQueue(queryClient);
  await pass(200);
  news = 'new';
  queue.add([queryKey]);
  list.fetchNextPage();
  await pass(200);
  expect(queryClient.getQueryData(queryKey).pages).toEqual(['new', 'new']);
  unsubscribe();
  queue.stop();
});

test('a misspelt subject throws', () => {
  expect(() => refreshQueries(createQueryClient(), [SUBJECTS.shedule])).toThrow('not one of SUBJECTS');
});

describe('a read that is slow', () => {
  const queryKey = queryKeys.upcoming();
  const answer = (mark) => (queryClient) => {
    hearOfChange(mark);
    refreshAfterWrite(queryClient, [queryKey]);
  };
  const event = (mark) => (_queryClient, queue) => queue.add([queryKey], mark);
  afterEach(() => hearOfChange(undefined));

  test.each([
    ["my write's answer and then its event", [answer('a:5'), event('a:5')], 1],
    ["my write's event and then its answer", [event('a:5'), answer('a:5')], 1],
    ['two events of one change', [event('a:5'), event('a:5')], 1],
    ['my write and an earlier change', [answer('a:10'), event('a:9')], 1],
    ['my write and a later change', [answer('a:9'), event('a:10')], 2],
    ['a change and my later write', [event('a:5'), answer('a:6')], 2],
    ["my write and another process's change", [answer('a:5'), event('b:1')], 2],
    ['a change and my unanswered write', [event('a:5'), answer(undefined)], 2],
    ['my write and an event with no mark', [answer('a:5'), event(undefined)], 2],
  ])('after %s', async (_name, steps, count) => {
    const queryClient = createQueryClient();
    const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 150, [])));
    const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn, initialData: [] }).subscribe(() => {});
    const queue = createRefreshQueue(queryClient);
    for (const step of steps) {
      step(queryClient, queue);
      await pass(50);
    }
    await pass(200);
    expect(queryFn).toHaveBeenCalledTimes(count);
    unsubscribe();
    queue.stop();
  });
});
