import { prEntryInput, refuseFuture } from '@kettlehour/rules/inputs/progress';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { KINDS, offeredAs, REP_KINDS, unitFor } from '@kettlehour/rules/progress/kinds';
import { bestOf, markPrs, prsOf } from '@kettlehour/rules/progress/prs';
import { inPreferredUnit } from '@kettlehour/rules/progress/units';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { Field, Segments, Sheet, TextField } from '../../../components';
import { useEditForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { usePhoneToday, useReadLogAgain } from '../../../src/hooks/progress';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { LOGS, saveRow } from '../../../src/stores/progress';
import { reportQueued } from '../../../src/stores/reportQueued';
import { formatAmount, formatValue, summariseEntry } from '../../../src/utils/progressText';
import RxField from '../../common/results/RxField';
import Celebration from './Celebration';
import EntryForm from './EntryForm';
import KindChoice from './KindChoice';

const REP_OPTIONS = REP_KINDS.map((value) => ({ value, title: String(KINDS[value].reps) }));

// A run or a row has no description, and nothing to scale.
const isWorkout = ({ category, own, description }) => category === 'conditioning' && (own || description !== '');

/** A back-dated PR that has been beaten since is none to celebrate. */
const standingPr = (entries, entryId) => {
  const marked = markPrs(entries.flatMap(marksOf));
  const pr = prsOf(marked).find(({ id }) => id === entryId);
  return pr && pr === bestOf(marked.filter(({ kind }) => kind === pr.kind)) && pr;
};

/** Adds to a movement's log, or edits an `entry` that has an id. A new best turns the sheet into its celebration. */
const EntrySheet = ({ movement, entry: opened, onSaved, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const { weightUnit } = useMe().user;
  const today = usePhoneToday();
  const { entries } = movement;
  const entry = entries.find(({ id }) => id === opened.id) ?? opened;
  const [id] = useState(() => entry.id ?? newId());
  const [pr, setPr] = useState(null);
  useReadLogAgain(LOGS.entries, Boolean(entry.id));

  const handleSave = (_changes, fields) => {
    refuseFuture(fields, today);
    const saved = { id, ...fields };
    const writeId = saveRow(LOGS.entries, saved, summariseEntry(movement.name, saved, formats));
    onSaved(saved);
    const best = !entry.id && standingPr([...entries, saved], id);
    if (best) {
      reportQueued([writeId]);
      setPr(best);
    } else {
      onClose();
      reportQueued(
        [writeId],
        t(movement.logs[saved.kind] || !saved.rx ? 'progress.entry.saved' : 'progress.entry.baseline'),
      );
    }
  };
  const form = useEditForm(
    prEntryInput,
    {
      movementId: movement.id,
      kind: entry.kind,
      value: entry.id ? formatValue(entry) : '',
      unit: entry.unit,
      rx: entry.rx ?? true,
      date: entry.date ?? today,
      note: entry.note ?? '',
    },
    { isNew: !entry.id, save: handleSave, onDone: entry.id && onClose },
  );
  const [kind, unit] = useWatch({ control: form.control, name: ['kind', 'unit'] });
  const toBeat = !entry.id && bestOf(movement.logs[kind]?.filter(({ scaled }) => !scaled) ?? []);

  const handleKind = (chosen) => {
    if (!KINDS[chosen].units.includes(unit)) form.setValue('unit', unitFor(chosen, weightUnit));
    form.setValue('kind', chosen);
    form.clearErrors('value');
  };

  return (
    <Sheet title={movement.name} dirty={form.dirty && !pr} onClose={onClose}>
      {pr ? (
        <Celebration pr={pr} onDone={onClose} />
      ) : (
        <>
          <KindChoice kinds={movement.kinds} kind={kind} onChange={handleKind} />
          {REP_KINDS.includes(kind) && (
            <Field label={t('progress.entry.repCount')}>
              <Segments label={t('progress.entry.repCount')} options={REP_OPTIONS} value={kind} onChange={handleKind} />
            </Field>
          )}
          <EntryForm
            form={form}
            log={LOGS.entries}
            name={movement.name}
            entry={entry}
            label={t(`progress.entry.values.${offeredAs(kind)}`)}
            hint={toBeat && t('progress.entry.toBeat', { best: formatAmount(inPreferredUnit(toBeat, unit)) })}
            units={KINDS[kind].units}
            autoFocus={!entry.id}
            onClose={onClose}
          >
            {isWorkout(movement) && <RxField form={form} />}
            <TextField last form={form} name="note" label={t('progress.entry.note')} />
          </EntryForm>
        </>
      )}
    </Sheet>
  );
};

export default EntrySheet;
