import { formatPlannedSets, readPlannedSets } from '@kettlehour/rules/plannedSets';
import { matchesMovement, sortMovements } from '@kettlehour/rules/progress/movements';
import { isScoredBySets } from '@kettlehour/rules/scores';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Empty, Field, Loaded, Panel, PanelRow, PickerBox, SearchBox, Sheet, TextField } from '../../../components';
import { useMovements } from '../../../src/hooks/progress';
import { useWords } from '../../../src/i18n/words';

const LiftSheet = ({ query, scoreType, onPick, onClose }) => {
  const t = useWords();
  const [search, setSearch] = useState('');
  const isOffered = (movement) =>
    !movement.own &&
    (!isScoredBySets({ scoreType }) || movement.kinds.includes('max_weight')) &&
    matchesMovement(movement, search);

  const renderFound = (movements) => {
    const found = sortMovements(movements.filter(isOffered), 'name');
    if (found.length === 0) {
      return <Empty icon="magnify" title={t('progress.list.noMatch')} hint={t('admin.workoutForm.noMovementHint')} />;
    }
    return (
      <Panel>
        {found.map((movement) => (
          <PanelRow key={movement.id} title={movement.name} chevron={false} onPress={() => onPick(movement)} />
        ))}
      </Panel>
    );
  };

  return (
    <Sheet tall title={t('progress.list.choose')} onClose={onClose}>
      <SearchBox label={t('progress.list.search')} value={search} onChange={setSearch} maxLength={60} />
      <Loaded query={query}>{renderFound}</Loaded>
    </Sheet>
  );
};

/** A lift's movement, which also titles the workout until it has a title of its own, and its sets. */
const LiftFields = ({ form }) => {
  const t = useWords();
  const query = useMovements();
  const { field, fieldState } = useController({ control: form.control, name: 'movementId' });
  const [scoreType, typedSets] = useWatch({ control: form.control, name: ['scoreType', 'sets'] });
  const [picking, setPicking] = useState(false);
  const name = query.data?.find(({ id }) => id === field.value)?.name;
  const sets = readPlannedSets(typedSets);
  const label = t('admin.workoutForm.movement');

  const handlePick = (movement) => {
    setPicking(false);
    field.onChange(movement.id);
    if (['', name].includes(form.getValues('title').trim())) {
      form.setValue('title', movement.name, { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <>
      <Field ref={field.ref} label={label} error={fieldState.error?.message}>
        <PickerBox
          label={label}
          icon="weight-lifter"
          text={name}
          invalid={fieldState.invalid}
          onPress={() => setPicking(true)}
          onClear={field.value ? () => field.onChange(null) : undefined}
        />
      </Field>
      <TextField
        form={form}
        name="sets"
        label={t('admin.workoutForm.sets')}
        keyboard="punctuated"
        hint={
          sets
            ? t('admin.workoutForm.setsRead', { count: sets.length, sets: formatPlannedSets(sets) })
            : t('admin.workoutForm.setsHint')
        }
      />
      {picking && (
        <LiftSheet query={query} scoreType={scoreType} onPick={handlePick} onClose={() => setPicking(false)} />
      )}
    </>
  );
};

export default LiftFields;
