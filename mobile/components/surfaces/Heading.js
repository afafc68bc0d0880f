import { StyleSheet } from 'react-native';
import Row from '../basics/Row';
import Text from '../basics/Text';
import Link from '../controls/Link';

/** Heads a page (`variant` title), a section, or a group (caps). `link` is {title, onPress}. */
const Heading = ({ title, variant = 'section', link, children }) => (
  <Row wrap={variant === 'title'} style={variant !== 'title' && styles.apart}>
    <Text role="heading" variant={variant} tone={variant === 'caps' ? 'inkFaint' : 'ink'} style={styles.title}>
      {title}
    </Text>
    {link && <Link style={styles.link} {...link} />}
    {children}
  </Row>
);

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  apart: { marginTop: 8 },
  link: { marginVertical: -11 },
});

export default Heading;
