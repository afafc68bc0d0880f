import { act, render, screen } from '@testing-library/react-native';
import { LongList, Text } from '../components';

const list = (ids) => <LongList data={ids.map((id) => ({ id }))} renderItem={({ item }) => <Text>{item.id}</Text>} />;

test('a row’s size that arrives after the list has shrunk is ignored', () => {
  jest.useFakeTimers();
  render(list(['a', 'b', 'c']));
  let cell = screen.getByText('c');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(list(['a']));
  expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 300, height: 40 } } }))).not.toThrow();
  expect(screen.queryByText('c')).toBeNull();
});
