import { differs } from '@kettlehour/rules/edits';
import { MAX_PARTS, usualMain } from '@kettlehour/rules/parts';
import { useState } from 'react';
import { ActionButton, Row, Sheet, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import PartRows from './PartRows';
import PartsChanged from './PartsChanged';
import WorkoutChoices from './WorkoutChoices';

// Until someone pins another, the main part is the usual one, whatever the order becomes.
const choiceOf = ({ parts, pinnedId }) => ({
  parts,
  workoutIds: parts.map(({ id }) => id),
  workoutId: (parts.find(({ id }) => id === pinnedId) ?? usualMain(parts))?.id ?? null,
});

/**
 * Chooses a class's workouts, under any `children`. One workout is a single tap; several are arranged and then saved.
 * `onSave` gets `{ parts, workoutIds, workoutId }`, and resolves to something falsy if the edits must stay. `onWrite`
 * offers a new workout, and gets the `workoutIds` so far with a null in its place, and any pinned `workoutId`.
 */
const PartsSheet = ({ parts: saved, mainId, onSave, onWrite, onClose, children }) => {
  const t = useWords();
  const current = { parts: saved, pinnedId: usualMain(saved)?.id === mainId ? null : mainId };
  const [edited, setEdited] = useState(null);
  // The place in the list that a workout is being chosen for.
  const [place, setPlace] = useState(null);
  const [isSaving, setSaving] = useState(false);
  const { parts, pinnedId } = edited ?? current;
  const choice = choiceOf({ parts, pinnedId });
  const isSingle = !edited && parts.length < 2;
  const savedIds = [mainId, ...saved.map(({ id }) => id)];
  const isOvertaken = Boolean(edited) && !isSaving && differs(edited.savedIds, savedIds);
  const isChoosing = isSingle || place !== null;

  const edit = (changes, nextPlace = null) => {
    setEdited({ ...current, savedIds, ...edited, ...changes });
    setPlace(nextPlace);
  };
  const withChosen = (workout) => [...parts.slice(0, place ?? 0), workout, ...parts.slice((place ?? 0) + 1)];
  const isPinnedReplaced = Boolean(pinnedId) && parts[place]?.id === pinnedId;

  const handlePick = (workout) => {
    if (!isSingle) return edit({ parts: withChosen(workout), ...(isPinnedReplaced && { pinnedId: workout.id }) });
    onClose();
    return onSave(choiceOf({ parts: workout ? [workout] : [] }));
  };
  const handleWrite = () => {
    onClose();
    onWrite({
      workoutIds: withChosen({ id: null }).map(({ id }) => id),
      workoutId: isPinnedReplaced ? null : pinnedId,
    });
  };
  const handleSave = async () => {
    setSaving(true);
    if (await onSave(choice)) onClose();
    else setSaving(false);
  };

  const softButton = (icon, title, onPress) => (
    <ActionButton small grow kind="soft" icon={icon} title={title} onPress={onPress} />
  );
  const renderChoices = () => (
    <>
      <Row>
        {isSingle
          ? softButton('format-list-numbered', t(`admin.parts.${parts.length > 0 ? 'add' : 'several'}`), () =>
              edit({}, parts.length),
            )
          : softButton('chevron-left', t('admin.parts.back'), () => setPlace(null))}
        {onWrite && softButton('plus', t('admin.workouts.add'), handleWrite)}
      </Row>
      <WorkoutChoices
        chosenId={parts[place ?? 0]?.id ?? null}
        taken={parts.filter((_, index) => index !== (place ?? 0))}
        offersNone={isSingle}
        onPick={handlePick}
      />
    </>
  );

  const renderParts = () => (
    <>
      <PartRows
        parts={parts}
        mainId={choice.workoutId}
        onChange={(changed) => edit({ parts: changed })}
        onMain={(id) => edit({ pinnedId: id })}
        onReplace={(index) => edit({}, index)}
      />
      <Text variant="detail" tone="inkFaint">
        {t(parts.length > 0 ? 'admin.parts.mainHint' : 'admin.workouts.without')}
      </Text>
      {parts.length < MAX_PARTS && <Row>{softButton('plus', t('admin.parts.add'), () => edit({}, parts.length))}</Row>}
      <ActionButton title={t('common.done')} busy={isSaving} onPress={handleSave} />
    </>
  );

  const title = () => {
    if (isSingle) return t('admin.workouts.choose');
    return isChoosing ? t('admin.parts.choose', { number: place + 1 }) : t('admin.parts.title');
  };

  return (
    <Sheet tall title={title()} dirty={differs(choice, choiceOf(current))} onClose={onClose}>
      {place === null && children}
      {isOvertaken && <PartsChanged parts={saved} />}
      {isChoosing ? renderChoices() : renderParts()}
    </Sheet>
  );
};

export default PartsSheet;
