import { bodyMetricInput, bodyUnitsOf, refuseFuture } from '@kettlehour/rules/inputs/progress';
import { kindNamed } from '@kettlehour/rules/progress/body';
import { dimensionOf } from '@kettlehour/rules/progress/units';
import { parseInput } from '@kettlehour/rules/refusal';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { Sheet, TextField } from '../../../components';
import { useEditForm } from '../../../src/hooks/forms';
import { usePhoneToday, useReadLogAgain } from '../../../src/hooks/progress';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { LOGS, saveRow } from '../../../src/stores/progress';
import { reportQueued } from '../../../src/stores/reportQueued';
import { formatValue, measureName, summariseEntry } from '../../../src/utils/progressText';
import EntryForm from './EntryForm';

export const NEW_MEASURE = { kind: 'other', label: '', unit: 'cm' };

/** Adds to a body `measure` or to NEW_MEASURE, or edits a `reading` that has an id. */
const ReadingSheet = ({ measure, reading = {}, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const today = usePhoneToday();
  const [id] = useState(() => reading.id ?? newId());
  useReadLogAgain(LOGS.readings, Boolean(reading.id));
  const isNew = measure === NEW_MEASURE;
  const name = isNew ? t('progress.body.newMeasure') : measureName(measure);
  const units = bodyUnitsOf(measure.kind).filter((unit) => isNew || dimensionOf(unit) === dimensionOf(measure.unit));

  const handleSave = (_changes, typed) => {
    const fields = isNew ? parseInput(bodyMetricInput, { ...typed, kind: kindNamed(typed) }) : typed;
    refuseFuture(fields, today);
    const writeId = saveRow(LOGS.readings, { id, ...fields }, summariseEntry(measureName(fields), fields, formats));
    reportQueued([writeId], t('progress.entry.saved'));
  };
  const form = useEditForm(
    bodyMetricInput,
    {
      kind: measure.kind,
      label: measure.label,
      value: reading.id ? formatValue(reading) : '',
      unit: reading.unit ?? measure.unit,
      date: reading.date ?? today,
    },
    { isNew: !reading.id, save: handleSave, onDone: onClose },
  );

  return (
    <Sheet title={name} dirty={form.dirty} onClose={onClose}>
      {isNew && (
        <TextField
          autoFocus={isNew}
          form={form}
          name="label"
          label={t('progress.body.name')}
          hint={t('progress.body.nameHint')}
          next="value"
        />
      )}
      <EntryForm
        form={form}
        log={LOGS.readings}
        name={name}
        entry={reading}
        label={t(`progress.entry.values.${measure.kind}`)}
        units={units}
        autoFocus={!isNew && !reading.id}
        onClose={onClose}
      />
    </Sheet>
  );
};

export default ReadingSheet;
