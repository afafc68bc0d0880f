import { View } from 'react-native';
import { styleVariants } from '../../src/theme';

const Column = ({ gap = 0, grow, style, ...rest }) => <View style={[columnStyle(gap, grow), style]} {...rest} />;

const columnStyle = styleVariants((gap, grow) => ({ gap, ...(grow && { flex: 1 }) }));

export default Column;
