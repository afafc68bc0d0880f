import { addDays, mondayOf } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import WeekHeading from '../../common/classes/WeekHeading';

/** Turns from the week of the Monday `date` to another. */
const WeekBar = ({ date, onChange }) => {
  const formats = useFormats();
  const current = mondayOf(useBoxToday());
  return (
    <WeekHeading
      title={formats.week(date)}
      onToday={date !== current && (() => onChange(current))}
      onTurn={(step) => onChange(addDays(date, 7 * step))}
      style={styles.bar}
    />
  );
};

const styles = StyleSheet.create({ bar: { marginTop: -6, marginBottom: -10 } });

export default WeekBar;
