import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';

const AppBar = ({ children }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={4} style={[styles.bar, { paddingTop: top + 7 }]}>
      {children}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: 8,
    paddingBottom: 7,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));

export default AppBar;
