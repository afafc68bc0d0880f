import { View } from 'react-native';
import { IconButton, Row, Text, TextBox } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';

export const SetHeadings = ({ isNumbered }) => {
  const t = useWords();
  const styles = useStyles();
  return (
    <Row aria-hidden gap={6}>
      {isNumbered && <View style={styles.number} />}
      {['reps', 'load', 'failed'].map((field) => (
        <Text key={field} variant="label" tone="inkSoft" center maxFontSizeMultiplier={1.15} style={styles[field]}>
          {t(`results.sets.headings.${field}`)}
        </Text>
      ))}
    </Row>
  );
};

/** One set, or the top one if it has no `number`. `wrong` names its field with a mistake; the rest is for the weight. */
const SetRow = ({ row, number, wrong, onChange, ...weight }) => {
  const t = useWords();
  const styles = useStyles();
  const labelOf = (field) =>
    t(`results.sets.${field}`, { set: t(`results.sets.${number ? 'set' : 'top'}`, { number }) });
  const boxOf = (field) => ({
    label: labelOf(field),
    value: row[field],
    invalid: wrong === field,
    selectTextOnFocus: true,
    maxLength: 7,
    maxFontSizeMultiplier: 1.15,
    onChangeText: (text) => onChange({ [field]: text }),
    style: [styles.box, styles[field]],
    inputStyle: [styles.figure, row.failed && styles.missed],
  });

  return (
    <Row gap={6}>
      {number && (
        <Text aria-hidden variant="figure" size={17} tone="inkFaint" style={styles.number}>
          {number}
        </Text>
      )}
      <TextBox {...boxOf('reps')} keyboard="whole" />
      <TextBox {...boxOf('load')} keyboard="decimal" unit={row.unit} {...weight} />
      <IconButton
        role="checkbox"
        aria-checked={row.failed}
        label={labelOf('failed')}
        icon={row.failed ? 'close-circle' : 'checkbox-blank-circle-outline'}
        tone={row.failed ? 'danger' : 'inkFaint'}
        onPress={() => onChange({ failed: !row.failed })}
      />
    </Row>
  );
};

const useStyles = themedStyles(({ colors, fonts }) => ({
  number: { width: 18 },
  reps: { width: 62 },
  load: { flex: 1 },
  failed: { width: 44 },
  box: { minHeight: 48, paddingHorizontal: 10 },
  figure: { fontFamily: fonts.figure, fontSize: 26, textAlign: 'center' },
  missed: { color: colors.danger, textDecorationLine: 'line-through' },
}));

export default SetRow;
