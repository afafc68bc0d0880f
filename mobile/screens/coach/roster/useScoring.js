import { openEntries } from '@kettlehour/rules/coaching/drafts';
import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { showsWith } from '@kettlehour/rules/parts';
import { readEntry, readStray, typedValues } from '@kettlehour/rules/scoreEntry';
import { isScored } from '@kettlehour/rules/scores';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { queueScore } from '../../../src/hooks/roster';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { reportQueued } from '../../../src/stores/reportQueued';
import { formatResult } from '../coachText';

/** A row's typed `values` with their `score` or `problem`. A result that was refused comes back as typed. */
const lineOf = (row, entries, { workout, workoutIds }, unit) => {
  const own = entries.filter(({ userId }) => userId === row.userId);
  const refused = row.refusedScore && { ...row.refusedScore, values: typedValues(row.refusedScore.result, unit) };
  const isForThis = ({ workoutId = workout.id }) => workoutId === workout.id;
  const typed = own.find(isForThis) ?? own[0] ?? refused;
  if (!typed) return { row, values: typedValues(row.result, unit) };
  const values = { ...typedValues(null, unit), ...typed.values };
  // A draft follows a class's only workout to the one that takes its place.
  const fits = isForThis(typed) || workoutIds.length === 1;
  return { row, values, ...(fits ? readEntry(values, workout, row.result) : readStray(values)) };
};

/** The results of one part: a line for each checked-in athlete, the `active` one being typed, and posting them. */
const useScoring = (part, rows, draft) => {
  const t = useWords();
  const formats = useFormats();
  const confirm = useConfirm(rows.flatMap(({ result }) => (result ? formatResult(result) : [])));
  const entries = draft.entries.filter(({ workoutId, values }) => values && showsWith(part, workoutId));
  const inputs = useRef(new Map());
  // A unit that the coach changes holds for the rows that follow.
  const [unit, setUnit] = useState(useMe().user.weightUnit);
  const [cursor, setCursor] = useState(null);
  // A half-typed time is no mistake until the coach moves on.
  const [isTyping, setTyping] = useState(false);

  const lines = rows
    .filter(({ athlete, status }) => isScored(part.workout) && athlete && status === 'checked_in')
    .map((row) => lineOf(row, entries, part, unit));
  const active = lines.find(({ row }) => row.userId === cursor?.userId);
  const following = active && lines[lines.indexOf(active) + 1];
  const unposted = lines.filter(({ score, problem }) => score || problem);
  // What was typed for anyone else waits for their check-in.
  const hasLine = ({ userId }) => lines.some(({ row }) => row.userId === userId);

  const activate = ({ row }, place) => {
    setCursor({ userId: row.userId, place });
    setTyping(false);
  };
  const edit = ({ row, values }, change) => {
    setTyping(true);
    if (change.unit) setUnit(change.unit);
    draft.edit([{ userId: row.userId, workoutId: part.workoutId, values: { ...values, ...change } }]);
  };
  const focus = (line, place = 0) => {
    activate(line, place);
    inputs.current.get(`${line.row.userId}/${place}`)?.focus();
  };
  const finish = useCallback(() => {
    setCursor(null);
    Keyboard.dismiss();
  }, []);

  const advance = () => {
    const target = active?.problem ? active : following;
    return target ? focus(target) : finish();
  };

  const mayReplace = () => {
    const replaced = unposted.filter(({ row, score }) => row.result && !isSameScore(row.result, score));
    const describe = ({ row, score }) =>
      t('coach.scores.replaceLine', {
        name: row.athlete.name,
        before: formatResult(row.result),
        after: formatResult(score),
      });
    return (
      replaced.length === 0 ||
      confirm({
        title: t('coach.scores.replaceTitle', { count: replaced.length }),
        message: replaced.map(describe).join('\n'),
        yes: t('coach.scores.replace'),
      })
    );
  };

  const post = async () => {
    const unreadable = unposted.find(({ problem }) => problem);
    if (unreadable) focus(unreadable);
    if (unreadable || !(await mayReplace())) return;
    const ids = unposted.map(({ row, score }) => queueScore(part, row, score, formats));
    draft.clear(entries.filter(hasLine));
    reportQueued(ids, t('coach.scores.sent', { count: unposted.length }));
  };

  return {
    draft,
    lines,
    active,
    following,
    unpostedCount: unposted.length,
    unlistedCount: openEntries(draft.entries).filter((entry) => !hasLine(entry)).length,
    unpostedElsewhere: openEntries(draft.entries).filter((entry) => hasLine(entry) && !entries.includes(entry)),
    register: ({ row }, place, input) => void inputs.current.set(`${row.userId}/${place}`, input),
    isTyping,
    activate,
    edit,
    focus,
    refocus: () => focus(active, cursor.place),
    advance,
    finish,
    post,
  };
};

export default useScoring;
