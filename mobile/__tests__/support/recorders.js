import { View } from 'react-native';
import Gradient from '../../src/services/native/Gradient';
import TrendLine from '../../src/services/native/TrendLine';

/** Pick with `fireEvent(screen.getByTestId('date-picker'), 'pick', value)`. */
const DatePicker = (props) => <View testID="date-picker" {...props} />;

const after = (callback, ms) => {
  const timeout = setTimeout(callback, ms);
  return () => clearTimeout(timeout);
};

/** The phone's services as mock functions. */
export const createRecorders = () => ({
  push: {
    register: jest.fn(async () => ({ permission: 'granted' })),
    permission: jest.fn(async () => 'granted'),
    onMessage: jest.fn(() => () => {}),
    schedule: jest.fn(async () => {}),
    withdraw: jest.fn(async () => {}),
  },
  cues: { open: jest.fn(async () => {}), play: jest.fn(), holdAudio: jest.fn(), close: jest.fn() },
  background: { start: jest.fn(), after, stop: jest.fn() },
  photos: { pick: jest.fn(async () => ({ outcome: 'cancelled' })) },
  files: { pick: jest.fn(async () => ({ outcome: 'cancelled' })) },
  capture: jest.fn(async () => 'data:image/png;base64,'),
  share: jest.fn(async () => true),
  readLocale: () => ({ language: 'en', country: 'GB', uses24HourClock: true, usesMetricSystem: true }),
  crashReports: { record: jest.fn() },
  views: { Gradient, TrendLine, DatePicker },
});
