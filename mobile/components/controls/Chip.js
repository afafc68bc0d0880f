import { StyleSheet } from 'react-native';
import Tap from '../basics/Tap';
import memoControl from '../taps/memoControl';
import ChipFace from './ChipFace';

const Chip = ({ title, icon, endIcon, selected, ...rest }) => (
  <Tap label={title} style={styles.target} {...rest}>
    <ChipFace title={title} icon={icon} endIcon={endIcon} selected={selected} />
  </Tap>
);

const styles = StyleSheet.create({ target: { minHeight: 44, maxWidth: '100%', justifyContent: 'center' } });

export default memoControl(Chip);
