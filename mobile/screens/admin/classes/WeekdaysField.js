import { formatShortWeekday, formatWeekday } from '@kettlehour/rules/formats';
import { datesFrom, mondayOf, weekdayOf } from '@kettlehour/rules/time';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, Tap, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import WeekRow from '../../common/classes/WeekRow';

const WeekdaysField = ({ form }) => {
  const t = useWords();
  const styles = useStyles();
  const week = datesFrom(mondayOf(useBoxToday()), 7);
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
  const label = t('admin.classForm.days');

  const renderDay = (date) => {
    const weekday = weekdayOf(date);
    const chosen = field.value.includes(weekday);
    return (
      <Tap
        key={weekday}
        role="checkbox"
        aria-checked={chosen}
        label={formatWeekday(date)}
        onPress={() =>
          field.onChange(chosen ? field.value.filter((kept) => kept !== weekday) : [...field.value, weekday].sort())
        }
        style={styles.target}
      >
        <View style={[styles.day, chosen && styles.chosen]}>
          <Text variant="label" size={12} tone={chosen ? 'onFill' : 'ink'} maxFontSizeMultiplier={1.2}>
            {formatShortWeekday(date)}
          </Text>
        </View>
      </Tap>
    );
  };

  return (
    <Field ref={field.ref} label={label} error={fieldState.error?.message}>
      <WeekRow role="group" aria-label={label}>
        {week.map(renderDay)}
      </WeekRow>
    </Field>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  target: { flex: 1, paddingHorizontal: 2 },
  day: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.highlight, borderColor: colors.highlight },
}));

export default WeekdaysField;
