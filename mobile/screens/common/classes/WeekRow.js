import { useWindowDimensions } from 'react-native';
import { Row } from '../../../components';
import { useTheme } from '../../../src/theme';

const LEAST_WIDTH = 7 * 44;

/** Seven days across a page. On a small phone it takes from the page's margins, so that each stays easy to hit. */
const WeekRow = (row) => {
  const room = useWindowDimensions().width - 2 * useTheme().space.page;
  return <Row gap={0} style={{ marginHorizontal: Math.min(0, (room - LEAST_WIDTH) / 2) }} {...row} />;
};

export default WeekRow;
