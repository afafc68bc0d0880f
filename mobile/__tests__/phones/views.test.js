import { runOn } from './libraries';
import { formatsFor } from '@kettlehour/rules/formats';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Path } from 'react-native-svg';
import { FormatsContext } from '../../src/i18n/formats';
import { createAdapters } from '../../src/services/native';
import { loadAllWhileIdle } from '../../src/utils/onDemand';

beforeAll(loadAllWhileIdle);

const { BoxMap, DatePicker, Gradient, TrendLine } = createAdapters().views;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  delete process.env.GOOGLE_MAPS_API_KEY;
});

test('Android gets a map only with a key', () => {
  runOn('android');
  expect(createAdapters().views.BoxMap).toBeUndefined();

  process.env.GOOGLE_MAPS_API_KEY = 'a key';
  expect(createAdapters().views.BoxMap).toBe(BoxMap);
});

test('the map centres on the box and pins it', () => {
  render(<BoxMap lat={59.33} lng={18.07} title="Forge Fitness" />);
  const place = { latitude: 59.33, longitude: 18.07 };

  expect(screen.getByRole('img', { name: 'Forge Fitness' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject(place);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(place);
});

test('the gradient runs corner to corner', () => {
  render(<Gradient colors={['red', 'blue']} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({ start: { x: 0, y: 0 }, end: { x: 1, y: 1 } });
});

test('the trend line keeps the uneven distances between its points, and is tinted to its end', () => {
  const points = [
    { x: 10, y: 100 },
    { x: 30, y: 80 },
    { x: 290, y: 5 },
  ];
  render(<TrendLine width={300} height={120} points={points} color="blue" />);

  const line = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.stroke === 'blue');
  const drawn = line.props.d.match(/-?[\d.]+/g).map(Number);
  // The chart's own canvas starts 4 to the left of the view and 15 above it.
  expect(drawn).toEqual(points.flatMap(({ x, y }) => [x + 4, y + 15]));

  const tint = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.fill?.startsWith('url'));
  expect(tint.props.d).toMatch(/L\s*294 20\s+L\s*294 /);
});

describe('the date picker', () => {
  test.each([
    ['date', '2028-02-29'],
    ['time', '02:30'],
  ])('gives an untouched %s back as it came', (mode, value) => {
    const onPick = jest.fn();
    render(<DatePicker mode={mode} title="When" value={value} onPick={onPick} />);
    fireEvent.press(screen.getByText('Confirm'));

    expect(onPick).toHaveBeenCalledWith(value);
  });

  test('gives the chosen day as text, late in that day too', () => {
    const onPick = jest.fn();
    render(<DatePicker mode="date" title="When" value="2027-03-01" max="2027-03-31" onPick={onPick} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', {}, new Date(2027, 2, 31, 23, 59));
    fireEvent.press(screen.getByText('Confirm'));

    expect(onPick).toHaveBeenCalledWith('2027-03-31');
  });

  test.each([
    ['24h', { is24Hour: true, locale: 'en_GB' }],
    ['12h', { is24Hour: false, locale: 'en_US' }],
  ])("has the app's %s clock, whatever the phone's", (clock, props) => {
    render(
      <FormatsContext value={formatsFor({ clock })}>
        <DatePicker mode="time" title="When" value="18:00" />
      </FormatsContext>,
    );

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject(props);
  });

  test('can be cancelled', () => {
    const onCancel = jest.fn();
    render(<DatePicker mode="date" title="When" onCancel={onCancel} />);
    fireEvent.press(screen.getByText('Cancel'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
