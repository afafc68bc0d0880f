import { StyleSheet } from 'react-native';
import { Icon, Row, Tap, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** Moves, duplicates or removes item `index`. `onChange` gets the new list, and where a moved item now is. */
const ListTools = ({ list, index, name, onChange }) => {
  const t = useWords();
  const others = list.filter((_, place) => place !== index);
  const putIn = (items, place) => [...items.slice(0, place), list[index], ...items.slice(place)];
  const moveTo = (place) => onChange(putIn(others, place), place);

  const tools = [
    { key: 'up', icon: 'arrow-up', disabled: index === 0, onPress: () => moveTo(index - 1) },
    { key: 'down', icon: 'arrow-down', disabled: index === others.length, onPress: () => moveTo(index + 1) },
    { key: 'duplicate', icon: 'content-copy', onPress: () => onChange(putIn(list, index)) },
    {
      key: 'remove',
      icon: 'trash-can-outline',
      tone: 'danger',
      disabled: others.length === 0,
      onPress: () => onChange(others),
    },
  ];

  return (
    <Row gap={0} style={styles.tools}>
      {tools.map(({ key, icon, tone = 'inkSoft', ...tap }) => (
        <Tap key={key} label={`${t(`timer.plan.tools.${key}`)}: ${name}`} style={styles.tool} {...tap}>
          <Icon name={icon} size={20} tone={tone} />
          <Text variant="meta" tone={tone} lines={1} maxFontSizeMultiplier={1.1}>
            {t(`timer.plan.tools.${key}`)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tools: { paddingHorizontal: 4, paddingBottom: 6 },
  tool: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

export default ListTools;
