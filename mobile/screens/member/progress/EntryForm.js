import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  ActionButton,
  Column,
  DateField,
  DurationField,
  Field,
  Segments,
  SubmitButton,
  TextField,
} from '../../../components';
import { usePhoneToday } from '../../../src/hooks/progress';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { removeRow } from '../../../src/stores/progress';
import { reportQueued } from '../../../src/stores/reportQueued';
import { themedStyles } from '../../../src/theme';
import { summariseEntry } from '../../../src/utils/progressText';

const KEYBOARDS = { reps: 'whole', m: 'whole', cal: 'whole', bpm: 'whole' };

/** The value, unit, date and buttons of an `entry` in the `log` of `name`. `children` are more fields. */
const EntryForm = ({ form, log, name, entry, label, hint, units, autoFocus, onClose, children }) => {
  const t = useWords();
  const formats = useFormats();
  const confirm = useConfirm(entry.value, entry.date);
  const styles = useStyles();
  const today = usePhoneToday();
  const { value: unit, onChange } = useController({ control: form.control, name: 'unit' }).field;
  const handleUnit = (chosen) => {
    onChange(chosen);
    form.clearErrors('value');
  };
  const valueField = { last: true, form, name: 'value', label, hint, autoFocus, inputStyle: styles.value };
  const unitField = units.length > 1 && (
    <Field label={t('progress.entry.unit')}>
      <Segments
        label={t('progress.entry.unit')}
        options={units.map((value) => ({ value, title: t(`progress.units.${value}`) }))}
        value={unit}
        onChange={handleUnit}
        style={styles.units}
      />
    </Field>
  );

  const handleDelete = async () => {
    const title = summariseEntry(name, entry, formats);
    if (!(await confirm({ title: t('progress.entry.deleteTitle'), message: title, yes: t('common.delete') }))) return;
    onClose();
    const writeId = removeRow(log, entry, t('progress.entry.removal', { title }));
    reportQueued([writeId], t('progress.entry.deleted'));
  };

  return (
    <>
      {units.length > 2 && unitField}
      <View style={styles.amount}>
        <Column grow>
          {unit === 's' ? (
            <DurationField tenths {...valueField} />
          ) : (
            <TextField
              {...valueField}
              unit={units.length === 2 ? undefined : t(`progress.units.${unit}`)}
              keyboard={KEYBOARDS[unit] ?? 'decimal'}
            />
          )}
        </Column>
        {units.length === 2 && <View style={styles.toggle}>{unitField}</View>}
      </View>
      <DateField form={form} name="date" label={t('progress.entry.date')} max={today} />
      {children}
      <SubmitButton form={form} title={t('progress.entry.save')} style={styles.save} />
      {entry.id && <ActionButton small kind="danger" title={t('progress.entry.delete')} onPress={handleDelete} />}
    </>
  );
};

const useStyles = themedStyles(({ fonts }) => ({
  amount: { flexDirection: 'row', gap: 10 },
  value: { fontFamily: fonts.figure, fontSize: 28 },
  units: { minHeight: 52 },
  toggle: { width: 108 },
  save: { marginTop: 4 },
}));

export default EntryForm;
