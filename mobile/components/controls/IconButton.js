import { StyleSheet } from 'react-native';
import Icon from '../basics/Icon';
import Tap from '../basics/Tap';
import memoControl from '../taps/memoControl';

const IconButton = ({ icon, size = 24, tone = 'ink', style, children, ...rest }) => (
  <Tap style={[styles.button, style]} {...rest}>
    <Icon name={icon} size={size} tone={tone} />
    {children}
  </Tap>
);

const styles = StyleSheet.create({ button: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' } });

export default memoControl(IconButton);
