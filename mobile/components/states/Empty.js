import { StyleSheet, View } from 'react-native';
import Text from '../basics/Text';
import ActionButton from '../controls/ActionButton';
import Link from '../controls/Link';
import IconTile from '../marks/IconTile';

/** `action` holds the props of the button that leads on, and `link` those of a lesser way. */
const Empty = ({ icon, tone, title, hint, action, link }) => (
  <View style={styles.empty}>
    <IconTile icon={icon} tone={tone} size={72} round />
    <Text variant="section" center style={styles.apart}>
      {title}
    </Text>
    {hint && (
      <Text variant="detail" tone="inkSoft" center>
        {hint}
      </Text>
    )}
    {action && <ActionButton small style={[styles.apart, styles.action]} {...action} />}
    {link && <Link {...link} />}
  </View>
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 32 },
  apart: { marginTop: 10 },
  action: { paddingHorizontal: 20 },
});

export default Empty;
