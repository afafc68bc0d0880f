import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { loadAllWhileIdle, onDemand } from '../src/utils/onDemand';

const code = { default: ({ name }) => <Text>Hello {name}</Text> };

test('code is not loaded until the app is idle, and then draws in its first render', async () => {
  const importCode = jest.fn().mockResolvedValue(code);
  const Greeting = onDemand(importCode);
  const loading = loadAllWhileIdle();
  expect(importCode).not.toHaveBeenCalled();

  await loading;
  render(<Greeting name="Mia" />);
  expect(screen.getByText('Hello Mia')).toBeOnTheScreen();
  expect(importCode).toHaveBeenCalledTimes(1);
});

test('code that failed to load while idle is loaded when it is opened', async () => {
  const Greeting = onDemand(jest.fn().mockRejectedValueOnce(new Error('No code')).mockResolvedValue(code));
  await loadAllWhileIdle();
  render(<Greeting name="Mia" />);
  expect(await screen.findByText('Hello Mia')).toBeOnTheScreen();
});
