import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { LongList, Text } from '../components';

const list = (ids) => <LongList data={ids.map((id) => ({ id }))} renderItem={({ item }) => <Text>{item.id}</Text>} />;

/** Gives a function that reports the size of that row. */
const measurerOf = (words) => {
  let cell = screen.getByText(words);
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  return () => act(() => onLayout({ nativeEvent: { layout: { width: 300, height: 40 } } }));
};

beforeEach(() => jest.useFakeTimers());

test('a row’s size that arrives after the list has shrunk is ignored', () => {
  render(list(['a', 'b', 'c']));
  const measure = measurerOf('c');
  screen.rerender(list(['a']));
  expect(measure).not.toThrow();
  expect(screen.queryByText('c')).toBeNull();
});

test('so is one that arrives while a search is still rendering the shorter list', async () => {
  const never = new Promise(() => {});
  const Slow = () => use(never);
  const Search = () => {
    const [isFound, setFound] = useState(false);
    return (
      <Suspense>
        <Text onPress={() => startTransition(() => setFound(true))}>Search</Text>
        {list(isFound ? ['a'] : ['a', 'b', 'c'])}
        {isFound && <Slow />}
      </Suspense>
    );
  };
  render(<Search />);
  await act(async () => screen.getByText('Search').props.onPress());
  expect(measurerOf('c')).not.toThrow();
});

test('a longer list that is still rendering leaves no gaps in the one that shows', async () => {
  const never = new Promise(() => {});
  const Slow = () => use(never);
  const Growing = () => {
    const [isLonger, setLonger] = useState(false);
    const [mark, setMark] = useState('');
    const [shorter] = useState([{ id: 'a' }]);
    return (
      <Suspense>
        <Text onPress={() => startTransition(() => setLonger(true))}>Grow</Text>
        <Text onPress={() => setMark('!')}>Mark</Text>
        <LongList
          data={isLonger ? [...shorter, { id: 'b' }] : shorter}
          renderItem={({ item }) => <Text>{item.id + mark}</Text>}
        />
        {isLonger && <Slow />}
      </Suspense>
    );
  };
  render(<Growing />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  for (const name of ['Grow', 'Mark']) await act(async () => screen.getByText(name).props.onPress());
  expect(screen.getByText('a!')).toBeOnTheScreen();
});
