import { StyleSheet } from 'react-native';
import { IconButton, Link, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** `onTurn` gets -1 or 1 week. The way back to today shows only with `onToday`. */
const WeekHeading = ({ title, onToday, onTurn, style }) => {
  const t = useWords();

  return (
    <Row gap={0} style={style}>
      <Text role="heading" variant="section" grow maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      {onToday && <Link title={t('common.today')} onPress={onToday} style={styles.today} />}
      <IconButton icon="chevron-left" label={t('schedule.previousWeek')} onPress={() => onTurn(-1)} />
      <IconButton icon="chevron-right" label={t('schedule.nextWeek')} onPress={() => onTurn(1)} />
    </Row>
  );
};

const styles = StyleSheet.create({ today: { paddingHorizontal: 8 } });

export default WeekHeading;
