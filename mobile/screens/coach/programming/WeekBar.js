import { addDays, mondayOf } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Link, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { formatWeek } from '../../../src/utils/dateText';

/** Turns from the week of the Monday `date` to another. */
const WeekBar = ({ date, onChange }) => {
  const { t } = useTranslation();
  const current = mondayOf(useBoxToday());
  return (
    <Row gap={0} style={styles.bar}>
      <Text role="heading" variant="section" grow>
        {formatWeek(date)}
      </Text>
      {date !== current && <Link title={t('common.today')} onPress={() => onChange(current)} style={styles.back} />}
      <IconButton icon="chevron-left" label={t('schedule.previousWeek')} onPress={() => onChange(addDays(date, -7))} />
      <IconButton icon="chevron-right" label={t('schedule.nextWeek')} onPress={() => onChange(addDays(date, 7))} />
    </Row>
  );
};

const styles = StyleSheet.create({ bar: { marginTop: -6, marginBottom: -10 }, back: { paddingHorizontal: 8 } });

export default WeekBar;
