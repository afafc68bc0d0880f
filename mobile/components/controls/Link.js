import { StyleSheet } from 'react-native';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import memoControl from '../taps/memoControl';

const Link = ({ title, tone = 'highlight', style, ...rest }) => (
  <Tap meaning={title} style={[styles.link, style]} {...rest}>
    <Text variant="action" tone={tone} center maxFontSizeMultiplier={1.3}>
      {title}
    </Text>
  </Tap>
);

const styles = StyleSheet.create({ link: { minHeight: 44, minWidth: 44, justifyContent: 'center' } });

export default memoControl(Link);
