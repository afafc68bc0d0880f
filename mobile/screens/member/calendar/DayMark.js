import { View } from 'react-native';
import { themedStyles } from '../../../src/theme';

/** Each mark has a shape of its own, so it can be told apart without its colour. */
const DayMark = ({ mark }) => <View style={useStyles()[mark]} />;

const useStyles = themedStyles(({ colors }) => ({
  attended: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.positive },
  booked: { width: 6, height: 6, borderRadius: 1, backgroundColor: colors.highlight, transform: [{ rotate: '45deg' }] },
  waitlisted: { width: 7, height: 7, borderRadius: 4, borderWidth: 2, borderColor: colors.waiting },
  missed: { width: 8, height: 3, borderRadius: 2, backgroundColor: colors.danger },
}));

export default DayMark;
