import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';

const PADDING = 7;
export const APP_BAR_HEIGHT = 44 + 2 * PADDING;

const AppBar = ({ children }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={4} style={[styles.bar, { paddingTop: top + PADDING }]}>
      {children}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: 8,
    paddingBottom: PADDING,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));

export default AppBar;
