import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../src/services/ServicesContext';
import { styleVariants, useTheme } from '../../src/theme';
import { monogramOf } from '../../src/utils/personText';
import Icon from '../basics/Icon';
import Text from '../basics/Text';

/** A null `person` is a former member. Their `initials` stay under the photo, for when that cannot load. */
const Avatar = ({ person, size = 40, initials = 2, style }) => {
  const { colors, faceColors } = useTheme();
  const { serverUrl } = useServices();
  const backgroundColor = person
    ? faceColors[parseInt(person.id.slice(-6), 16) % faceColors.length]
    : colors.phaseLeadIn;
  return (
    <View aria-hidden style={[faceStyle(size, backgroundColor), style]}>
      {person ? (
        <Text variant="action" tone="onHero" size={Math.round(size * 0.36)} allowFontScaling={false}>
          {monogramOf(person, initials)}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.55} tone="onHero" />
      )}
      {person?.photoUrl && (
        <Image key={person.photoUrl} source={{ uri: serverUrl + person.photoUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const faceStyle = styleVariants((size, backgroundColor) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: size / 2,
  backgroundColor,
}));

export default memo(Avatar);
