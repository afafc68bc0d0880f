import './libraries';
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import App from '../../App';

jest.mock('@env', () => ({ SERVER_URL: 'https://box.example' }), { virtual: true });

test('the release entry opens on sign-in, calls the server from its settings and has no push gateway', async () => {
  jest.useFakeTimers();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const network = jest.fn(async (config) => {
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  });
  axios.defaults.adapter = network;

  require('../../index');
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'mia@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(name).toBe('Kettlehour');
  expect(axios.getUri(network.mock.lastCall[0])).toMatch(/^https:\/\/box\.example\/api\//);
  expect(screen.UNSAFE_getByType(App).props.services.push).toBeUndefined();
});
