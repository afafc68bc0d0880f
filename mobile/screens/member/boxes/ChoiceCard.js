import { Card, Icon, IconTile, Text } from '../../../components';
import { themedStyles } from '../../../src/theme';

const ChoiceCard = ({ icon, title, detail, chosen, onPress }) => {
  const styles = useStyles();
  return (
    <Card role="radio" aria-checked={chosen} onPress={onPress} style={[styles.card, chosen && styles.chosen]}>
      <IconTile icon={icon} size={44} tone={chosen ? 'highlight' : 'inkSoft'} />
      <Text variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      <Text variant="detail" tone="inkSoft">
        {detail}
      </Text>
      {chosen && <Icon name="check-circle" size={22} tone="highlight" style={styles.tick} />}
    </Card>
  );
};

const useStyles = themedStyles(({ colors, tints }) => ({
  card: { flex: 1, alignSelf: 'stretch', gap: 2, borderWidth: 1.5 },
  chosen: { borderColor: colors.highlight, backgroundColor: tints.highlight.wash },
  title: { marginTop: 10 },
  tick: { position: 'absolute', top: 10, right: 10 },
}));

export default ChoiceCard;
