import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { medalTone } from '../../../src/utils/scoreText';

/** A trophy where the `rank` is a `place` on the podium, and otherwise the number. */
const RankMark = ({ rank, place, size = 22 }) => (
  <View style={styles.mark}>
    {place === rank ? (
      <Icon name="trophy" tone={medalTone(place)} size={size} />
    ) : (
      <Text variant="figure" tone="inkFaint" size={size - 2}>
        {rank}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({ mark: { minWidth: 24, alignItems: 'center' } });

export default RankMark;
