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
