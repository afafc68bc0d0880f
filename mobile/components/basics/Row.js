import { View } from 'react-native';
import { styleVariants } from '../../src/theme';

const Row = ({ gap = 8, wrap, style, ...rest }) => <View style={[rowStyle(gap, wrap), style]} {...rest} />;

const rowStyle = styleVariants((gap, wrap) => ({
  flexDirection: 'row',
  alignItems: 'center',
  columnGap: gap,
  ...(wrap && { flexWrap: 'wrap', rowGap: gap }),
}));

export default Row;
