import { DEFAULT_FORMATS } from '@kettlehour/rules/formats';
import { addDays } from '@kettlehour/rules/time';
import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Path } from 'react-native-svg';
import { layOutTrend } from '../components/charts/layOutTrend';
import TrendGraph from '../components/charts/TrendGraph';
import TrendLine from '../src/services/native/TrendLine';
import { ServicesContext } from '../src/services/ServicesContext';

const SIZE = { width: 280, height: 132 };
const point = (day, value) => ({ date: addDays('2026-01-01', day), value });
const renderMail = (points, more) => layOutTrend({ points, scale: 'decimal', ...SIZE, ...more }, DEFAULT_FORMATS);
const labels = (ticks) => ticks.map(({ label }) => label);

const LINES = {
  'two on one day': [point(0, 100), point(0, 105)],
  'all equal': [point(0, 100), point(30, 100), point(200, 100)],
  '1,000 entries': Array.from({ length: 1000 }, (_, day) => point(day, 80 + day / 25 + ((day * 7) % 5))),
};

const showGraph = (points) => {
  render(
    <ServicesContext value={{ views: { TrendLine } }}>
      <TrendGraph points={points} label="Graph" empty="Nothing" describe={({ date, value }) => `${value} on ${date}`} />
    </ServicesContext>,
  );
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: SIZE } });
};

const drawnPaths = () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props);

beforeEach(() => jest.useFakeTimers());

test('no entry shows the words and no chart', () => {
  showGraph([]);
  expect(screen.getByText('Nothing')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(TrendLine)).toBeNull();
});

test('one entry is a dot in the middle, over its date', () => {
  showGraph([point(0, 100)]);
  expect(screen.UNSAFE_getByType(TrendLine).props).toMatchObject({ showDots: true, points: [{ x: 140, y: 66 }] });
  expect(screen.getByText('1 Jan')).toBeOnTheScreen();
  expect(drawnPaths()).toEqual([]);
});

test.each(Object.entries(LINES))('the phone’s chart draws %s through the laid-out points', (_name, points) => {
  showGraph(points);
  expect(drawnPaths().filter(({ d }) => /NaN|Infinity|undefined/.test(d))).toEqual([]);
  const numbers = drawnPaths()
    .find(({ strokeWidth, fill }) => strokeWidth === 3 && fill === 'none')
    .d.match(/-?[\d.]+/g);
  const drawn = numbers.slice(-2 * renderMail(points).spots.length);
  // The chart's own origin lies outside the plot, so places are compared from the first point.
  renderMail(points).spots.forEach(({ x, y }, index, [first]) => {
    expect(drawn[2 * index] - drawn[0]).toBeCloseTo(x - first.x);
    expect(drawn[2 * index + 1] - drawn[1]).toBeCloseTo(y - first.y);
  });
});

test('a touch shows the nearest value, also of two on one day', () => {
  showGraph([point(0, 90), point(300, 100), point(300, 110)]);
  const touch = (locationX, locationY) =>
    fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX, locationY } });
  touch(60, 0);
  expect(screen.getByText('90 on 2026-01-01')).toBeOnTheScreen();
  touch(270, 70);
  expect(screen.getByText('100 on 2026-10-28')).toBeOnTheScreen();
  touch(270, 5);
  expect(screen.getByText('110 on 2026-10-28')).toBeOnTheScreen();
});

test('distance follows time, and axes take round figures', () => {
  const { spots, levels, dates } = renderMail([point(0, 80), point(30, 83), point(300, 105)]);
  expect((spots[2].x - spots[0].x) / (spots[1].x - spots[0].x)).toBeCloseTo(10);
  expect(labels(levels)).toEqual(['80', '90', '100', '110']);
  expect(labels(dates)).toEqual(['2026', 'Mar', 'May', 'Jul', 'Sep']);
  const levelsOf = (values, scale) =>
    labels(
      renderMail(
        values.map((value) => point(0, value)),
        { scale },
      ).levels,
    );
  expect(levelsOf([245, 307], 'seconds')).toEqual(['4:00', '4:30', '5:00', '5:30']);
  expect(levelsOf([11, 12], 'whole')).toEqual(['11', '12']);
  for (const rates of [[100], [91, 94]])
    expect(levelsOf(rates, 'percent')).toEqual(['0%', '25%', '50%', '75%', '100%']);
});

test('1,000 entries are thinned, and keep both ends and the extremes', () => {
  const points = [...LINES['1,000 entries']];
  points[500] = point(500, 200);
  points[501] = point(501, 20);
  const { spots, showDots } = renderMail(points);
  expect(showDots).toBe(false);
  expect(spots.length).toBeLessThan(80);
  expect(spots.map((spot) => spot.point)).toEqual(expect.arrayContaining([0, 500, 501, 999].map((at) => points[at])));
});

test('any log stays inside the plot, in order, under labels that do not touch', () => {
  const anyPoints = fc
    .tuple(fc.constantFrom(0, 3, 40, 70, 400, 3000, 20_000), fc.constantFrom(20, 9000, 8_640_000))
    .chain(([days, most]) => fc.array(fc.tuple(fc.nat(days), fc.integer({ min: 10, max: most })), { minLength: 1 }))
    .map((pairs) => pairs.sort(([one], [other]) => one - other).map(([day, value]) => point(day, value / 100)));
  const fits = fc.property(
    anyPoints,
    fc.constantFrom('decimal', 'seconds'),
    fc.integer({ min: 200, max: 700 }),
    (points, scale, width) => {
      const { spots, levels, dates } = renderMail(points, { scale, width });
      const gaps = (places) => places.slice(1).map(({ x }, index) => x - places[index].x);
      expect([...spots, ...dates].filter(({ x }) => !(x >= 0 && x <= width))).toEqual([]);
      expect(spots.filter(({ y }) => !(y >= 0 && y <= SIZE.height))).toEqual([]);
      expect(Math.min(...gaps(spots))).toBeGreaterThan(0);
      expect(Math.min(...gaps(dates))).toBeGreaterThan(40);
      expect(dates.length).toBeGreaterThan(0);
      expect([2, 3, 4, 5]).toContain(new Set(labels(levels)).size);
    },
  );
  fc.assert(fits, { seed: 74, numRuns: 400 });
});
