import { DIVISIONS } from '@kettlehour/rules/divisions';
import { LOAD_UNITS } from '@kettlehour/rules/sets';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Column, DurationField, Field, FieldPair, Link, Row, TextField } from '../../../components';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { LOAD_UNIT_OPTIONS } from '../../../src/utils/scoreText';
import { formBandUnit } from './workoutValues';

const BANDS = ['elite', 'advanced'];

/** The two thresholds under the form's `name`. */
const Thresholds = ({ form, name, unit, whose }) => {
  const { t } = useTranslation();
  const fieldOf = (band) => ({ form, name: `${name}.${band}`, label: joinWithDots(whose, t(`common.bands.${band}`)) });
  if (unit === 'seconds') {
    return (
      <Column gap={12}>
        {BANDS.map((band) => (
          <DurationField tenths key={band} {...fieldOf(band)} />
        ))}
      </Column>
    );
  }
  const keyboard = LOAD_UNITS.includes(unit) ? 'decimal' : 'whole';
  return (
    <FieldPair>
      {BANDS.map((band) => (
        <TextField key={band} {...fieldOf(band)} unit={t(`results.units.${unit}`)} keyboard={keyboard} />
      ))}
    </FieldPair>
  );
};

const DivisionBands = ({ form, unit }) => {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'divisionBands' });
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && Object.values(typed).some(({ elite, advanced }) => elite || advanced)) setOpen(true);
  if (!isOpen) {
    return (
      <Row>
        <Link title={t('admin.workoutForm.divisionBands')} onPress={() => setOpen(true)} />
      </Row>
    );
  }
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
  const { t } = useTranslation();
  const [scoreType, bandUnit] = useWatch({ control: form.control, name: ['scoreType', 'bandUnit'] });
  const unit = formBandUnit({ scoreType, bandUnit });
  if (!unit) return <Field hint={t('admin.workoutForm.bandsHint.none')} />;
  return (
    <>
      <Field hint={t(`admin.workoutForm.bandsHint.${scoreType}`)}>
        <Thresholds form={form} name="bands" unit={unit} />
        {scoreType === 'load' && (
          <ChoiceField
            form={form}
            name="bandUnit"
            label={t('admin.workoutForm.bandUnit')}
            options={LOAD_UNIT_OPTIONS}
          />
        )}
      </Field>
      <DivisionBands form={form} unit={unit} />
    </>
  );
};

export default BandFields;
