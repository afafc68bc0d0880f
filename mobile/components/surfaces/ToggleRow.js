import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import PanelRow from './PanelRow';

/** The whole row is the switch, so a thumb cannot miss it. */
const ToggleRow = ({ value, onChange, ...row }) => {
  const styles = useStyles();
  return (
    <PanelRow
      role="switch"
      label={row.title}
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      {...row}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </PanelRow>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: 15, alignItems: 'flex-start', backgroundColor: colors.fieldLine },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onHero },
}));

export default ToggleRow;
