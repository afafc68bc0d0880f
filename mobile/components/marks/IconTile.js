import { View } from 'react-native';
import { styleVariants, useTheme } from '../../src/theme';
import Icon from '../basics/Icon';

const IconTile = ({ icon, tone = 'brand', size = 36, round }) => {
  const { tints } = useTheme();
  return (
    <View style={tileStyle(size, round, tints[tone].soft)}>
      <Icon name={icon} size={Math.round(size * (round ? 0.46 : 0.56))} tone={tone} />
    </View>
  );
};

const tileStyle = styleVariants((size, round, backgroundColor) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: size * (round ? 0.5 : 0.28),
  backgroundColor,
}));

export default IconTile;
