import { formatMonth } from '@kettlehour/rules/formats';
import { addMonths } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text, useAnswerFirst } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const MonthBar = ({ first, last, ...choice }) => {
  const { value: month, onChange } = useAnswerFirst(choice);
  const t = useWords();
  const turn = (count) => () => onChange(addMonths(month, count));
  return (
    <Row gap={0} style={styles.bar}>
      <Text role="heading" variant="sheetTitle" grow>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t('reports.month.previous')}
        disabled={month <= first}
        onPress={turn(-1)}
      />
      <IconButton icon="chevron-right" label={t('reports.month.next')} disabled={month >= last} onPress={turn(1)} />
    </Row>
  );
};

const styles = StyleSheet.create({ bar: { marginTop: -8, marginBottom: -4, marginRight: -8 } });

export default MonthBar;
