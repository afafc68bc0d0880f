import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../src/theme';
import Icon from '../basics/Icon';

const IconTile = ({ icon, tone = 'brand', size = 36, round }) => {
  const { tints } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.28) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tints[tone].soft }]}>
      <Icon name={icon} size={Math.round(size * (round ? 0.46 : 0.56))} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

export default IconTile;
