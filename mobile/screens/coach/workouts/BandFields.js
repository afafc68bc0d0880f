import { DIVISIONS } from '@kettlehour/rules/divisions';
import { THRESHOLD_BANDS } from '@kettlehour/rules/scores';
import { LOAD_UNITS } from '@kettlehour/rules/sets';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceField, Column, DurationField, Field, FieldPair, Link, Row, Text, TextField } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { LOAD_UNIT_OPTIONS } from '../../../src/utils/scoreText';
import { formBandUnit } from './workoutValues';

/** The two thresholds under the form's `name`. */
const Thresholds = ({ form, name, unit, whose }) => {
  const t = useWords();
  const fieldOf = (band) => ({ form, name: `${name}.${band}`, label: joinWithDots(whose, t(`common.bands.${band}`)) });
  if (unit === 'seconds') {
    return (
      <Column gap={8}>
        {THRESHOLD_BANDS.map((band) => (
          <DurationField inline tenths key={band} {...fieldOf(band)} />
        ))}
      </Column>
    );
  }
  const keyboard = LOAD_UNITS.includes(unit) ? 'decimal' : 'whole';
  return (
    <FieldPair>
      {THRESHOLD_BANDS.map((band) => (
        <TextField key={band} {...fieldOf(band)} unit={t(`results.units.${unit}`)} keyboard={keyboard} />
      ))}
    </FieldPair>
  );
};

const DivisionBands = ({ form, unit }) => {
  const t = useWords();
  return (
    <Field hint={t('admin.workoutForm.divisionBandsHint')}>
      <Column gap={12}>
        {DIVISIONS.map((division) => (
          <Thresholds
            key={division}
            form={form}
            name={`divisionBands.${division}`}
            unit={unit}
            whose={t(`common.divisions.${division}`)}
          />
        ))}
      </Column>
    </Field>
  );
};

const BandFields = ({ form }) => {
  const t = useWords();
  const [scoreType, bandUnit, divisionBands] = useWatch({
    control: form.control,
    name: ['scoreType', 'bandUnit', 'divisionBands'],
  });
  const [isByDivision, setByDivision] = useState(false);
  if (!isByDivision && Object.values(divisionBands).some(({ elite, advanced }) => elite || advanced)) {
    setByDivision(true);
  }
  const unit = formBandUnit({ scoreType, bandUnit });
  const hint = t(`admin.workoutForm.bandsHint.${scoreType}`);
  if (!unit) return <Field hint={hint} />;
  return (
    <>
      <Field>
        <Thresholds form={form} name="bands" unit={unit} />
        <Row gap={12}>
          <Text variant="detail" tone="inkFaint" grow>
            {hint}
          </Text>
          {!isByDivision && (
            <Link
              title={t('admin.workoutForm.divisionBands')}
              onPress={() => setByDivision(true)}
              style={styles.link}
            />
          )}
        </Row>
      </Field>
      {isByDivision && <DivisionBands form={form} unit={unit} />}
      {LOAD_UNITS.includes(unit) && (
        <ChoiceField form={form} name="bandUnit" label={t('admin.workoutForm.bandUnit')} options={LOAD_UNIT_OPTIONS} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ link: { marginVertical: -5 } });

export default BandFields;
