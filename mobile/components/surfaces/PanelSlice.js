import { View } from 'react-native';
import { themedStyles } from '../../src/theme';

/** One row's share of a panel, for lists that draw their rows one by one. */
const PanelSlice = ({ first, last, children, ...rest }) => {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]} {...rest}>
      {!first && <View style={styles.hairline} />}
      {children}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
  hairline: { height: 1, marginHorizontal: 14, backgroundColor: colors.line },
}));

export default PanelSlice;
