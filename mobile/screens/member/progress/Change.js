import { changeIn } from '@kettlehour/rules/progress/units';
import { StyleSheet } from 'react-native';
import { Column, StatusPill, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatChange } from '../../../src/utils/progressText';

const ARROWS = { '-1': 'trending-down', 0: 'trending-neutral', 1: 'trending-up' };

/** The change between two entries; nothing when there are not two. */
const Change = ({ from, to, unit, tone }) => {
  const t = useWords();
  const formats = useFormats();
  if (!from || from === to) return null;
  const change = changeIn(from, to, unit);
  return (
    <Column gap={3} style={styles.change}>
      <StatusPill tone={tone} icon={ARROWS[Math.sign(change)]} title={formatChange(change, unit, to.kind)} />
      <Text variant="meta" size={11} tone="inkFaint" maxFontSizeMultiplier={1.3}>
        {t('progress.change.since', { date: formats.date(from.date) })}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({ change: { marginLeft: 'auto', alignItems: 'flex-end' } });

export default Change;
