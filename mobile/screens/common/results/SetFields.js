import { SCORE_UNITS } from '@kettlehour/rules/scoreTypes';
import {
  problemIn,
  shownRows,
  withAddedSet,
  withChange,
  withEachSet,
  withTopOnly,
  withUnit,
} from '@kettlehour/rules/setEntry';
import { MAX_SETS } from '@kettlehour/rules/sets';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chips, Column, Field, Link, Row, Segments } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { LOAD_UNIT_OPTIONS } from '../../../src/utils/scoreText';
import SetRow, { SetHeadings } from './SetRow';

/** A lift's sets, under the weights that are `likely`: see `liftValues` and `likelyLoads`. */
const SetFields = ({ form, likely }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name: 'sets' });
  const { value: lift, onChange } = field;
  const rows = shownRows(lift);
  const [{ load, unit }] = rows;
  const [needsTyping] = useState(load === '' && likely.length === 0);
  const problems = rows.map((row) => fieldState.invalid && problemIn(row));

  const describeProblem = () => {
    const index = problems.findIndex(Boolean);
    if (index < 0) return t('results.sets.none');
    const { message } = problems[index];
    return rows.length > 1 ? t('results.sets.problem', { number: index + 1, message }) : message;
  };
  const handleLikely = (index) =>
    onChange(withChange(withUnit(lift, likely[index].unit), 0, { load: String(likely[index].load) }));

  return (
    <>
      {lift.rows.length > 1 && (
        <Segments
          label={t('results.sets.detail')}
          value={Boolean(lift.top)}
          onChange={(isTopOnly) => onChange((isTopOnly ? withTopOnly : withEachSet)(lift))}
          options={[
            { value: false, title: t('results.sets.each') },
            { value: true, title: t('results.sets.top') },
          ]}
        />
      )}
      {likely.length > 0 && (
        <Field label={t('results.sets.likely')}>
          <Chips
            label={t('results.sets.likely')}
            options={likely.map((set, value) => ({ value, title: SCORE_UNITS[set.unit].text(set.load) }))}
            value={likely.findIndex((set) => String(set.load) === load && set.unit === unit)}
            onChange={handleLikely}
          />
        </Field>
      )}
      <Column>
        <Field ref={field.ref} error={fieldState.invalid ? describeProblem() : undefined}>
          <SetHeadings isNumbered={!lift.top} />
          {rows.map((row, index) => (
            <SetRow
              key={index}
              row={row}
              number={lift.top ? undefined : index + 1}
              wrong={problems[index]?.path?.[0]}
              autoFocus={needsTyping && index === 0}
              onChange={(change) => onChange(withChange(lift, index, change))}
            />
          ))}
        </Field>
        <Row style={styles.tools}>
          <Chips
            label={t('results.sets.unit')}
            options={LOAD_UNIT_OPTIONS}
            value={unit}
            onChange={(chosen) => onChange(withUnit(lift, chosen))}
          />
          {!lift.top && rows.length < MAX_SETS && (
            <Link title={t('results.sets.add')} onPress={() => onChange(withAddedSet(lift))} />
          )}
        </Row>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({ tools: { justifyContent: 'space-between', marginTop: 4, marginBottom: -6 } });

export default SetFields;
