import { openEntries, readEntry, typedValues } from '@kettlehour/rules/coaching/drafts';
import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDraft } from '../../../src/hooks/drafts';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { queueScore } from '../../../src/hooks/roster';
import { reportQueued } from '../../../src/stores/reportQueued';
import { formatResult } from '../coachText';

/** A row's typed `values` with their `score` or `problem`. A result that was refused comes back as typed. */
const lineOf = (row, entries, workout, unit) => {
  const refused = row.refused.find(({ data }) => data.result)?.data.result;
  const typed = entries.find(({ userId }) => userId === row.userId)?.values ?? (refused && typedValues(refused, unit));
  const values = typed ? { ...typedValues(null, unit), ...typed } : typedValues(row.result, unit);
  return { row, values, ...readEntry(typed && values, workout, row.result) };
};

/** The results of a roster: a line for each checked-in athlete, the `active` one being typed, and posting them. */
const useScoring = (session, rows) => {
  const { t } = useTranslation();
  const confirm = useConfirm(rows.flatMap(({ result }) => (result ? formatResult(result) : [])));
  const draft = useDraft(session);
  const inputs = useRef(new Map());
  // A unit that the coach changes holds for the rows that follow.
  const [unit, setUnit] = useState(useMe().user.weightUnit);
  const [cursor, setCursor] = useState(null);
  // A half-typed time is no mistake until the coach moves on.
  const [isTyping, setTyping] = useState(false);

  const lines = rows
    .filter(({ athlete, status }) => session.workout && athlete && status === 'checked_in')
    .map((row) => lineOf(row, draft.entries, session.workout, unit));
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
    draft.edit([{ userId: row.userId, values: { ...values, ...change } }]);
  };
  const focus = (line, place = 0) => {
    activate(line, place);
    inputs.current.get(`${line.row.userId}/${place}`)?.focus();
  };
  const finish = () => {
    setCursor(null);
    Keyboard.dismiss();
  };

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
    const ids = unposted.map(({ row, score }) => queueScore(session, row, score));
    draft.clear(draft.entries.filter((entry) => entry.values && hasLine(entry)).map(({ userId }) => userId));
    reportQueued(ids, t('coach.scores.sent', { count: unposted.length }));
  };

  return {
    draft,
    lines,
    active,
    following,
    unpostedCount: unposted.length,
    unlistedCount: openEntries(draft.entries).filter((entry) => !hasLine(entry)).length,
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
