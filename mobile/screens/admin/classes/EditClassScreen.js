import { hasEnded } from '@kettlehour/rules/classTimes';
import { formatWeekday } from '@kettlehour/rules/formats';
import { classFormInput } from '@kettlehour/rules/inputs/classes';
import { changeToParts, namesParts } from '@kettlehour/rules/parts';
import { editToMatch } from '@kettlehour/rules/series/edits';
import { isMovedAlone, slotAt, slotDate, slotTime } from '@kettlehour/rules/series/slots';
import { dateIn, timeIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Callout, Loaded, Panel, SubmitButton } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useChangeClass } from '../../../src/hooks/timetable';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import ClassFields from './ClassFields';
import DeleteClassRow from './DeleteClassRow';
import ReachChoice, { waysToNarrow } from './ReachChoice';
import ScopeChoice from './ScopeChoice';
import { useConfirmedWrite } from '../../common/classes/useConfirmedWrite';
import { useFollowedTicks } from './useFollowedTicks';

const valuesOf = (session, scope) => {
  const { type, coachId, start, slot, timeZone, durationMin, capacity, workoutId, workoutIds, parts, series } = session;
  return {
    type,
    coachId,
    workoutId,
    workoutIds,
    parts,
    date: dateIn(start, timeZone),
    start: scope === 'following' ? slotTime(slot) : timeIn(start, timeZone),
    durationMin: String(durationMin),
    capacity: String(capacity),
    ...(series && { weekdays: series.weekdays, times: series.times, until: series.until }),
  };
};

const wordsFor = (slot, formats) => ({
  day: formats.shortDay(slotDate(slot)),
  weekday: formatWeekday(slotDate(slot)),
  time: formats.time(slotTime(slot)),
});

const EditForm = ({ session }) => {
  const t = useWords();
  const formats = useFormats();
  const { slot, timeZone } = session;
  const isPast = hasEnded(session, useNow());
  const finished = isPast && session.attendedCount > 0;
  // The following classes are named by this one's slot, wherever it has been moved.
  const weekly = slot && !finished ? wordsFor(slot, formats) : undefined;

  const [chosenScope, setScope] = useState('this');
  const [chosenOnly, setOnly] = useState();
  const scope = weekly ? chosenScope : 'this';
  const only = weekly && waysToNarrow(session).find((way) => way === chosenOnly);
  const following = { scope: 'following', only };
  const reach = scope === 'this' ? { scope } : following;

  const change = useConfirmedWrite('change', useChangeClass(session.id));
  const partsChange = (chosen) => ({ ...changeToParts(session, chosen), seenIds: session.workoutIds });
  const save = ({ workoutId, workoutIds, ...changes }, chosen) =>
    change({ ...changes, ...(namesParts({ workoutId, workoutIds }) && partsChange(chosen)), ...reach });
  const values = valuesOf(session, scope);
  const form = useEditForm(classFormInput(reach, timeZone, values.date), values, { save, onDone: () => leave() });
  const leave = useLeaveGuard(form);
  useFollowedTicks(form, 'weekdays', values.weekdays);
  useFollowedTicks(form, 'times', values.times);

  const match = scope === 'following' && !form.dirty ? editToMatch(session, timeZone) : {};
  const submit =
    Object.keys(match).length > 0
      ? { title: t('admin.classForm.match'), onPress: () => form.submitTo(async () => (await save(match)) && leave()) }
      : { title: t(`admin.classForm.save.${scope}`) };

  return (
    <Page
      title={t('admin.classForm.edit', wordsFor(slotAt(session.start, timeZone), formats))}
      footer={<SubmitButton form={form} {...submit} />}
    >
      {isPast && (
        <Callout
          icon="flag-checkered"
          tone="inkSoft"
          title={t(finished ? 'admin.classForm.finished' : 'admin.classForm.past')}
          detail={t(finished ? 'admin.classForm.finishedHint' : 'admin.classForm.pastHint')}
        />
      )}
      {scope === 'following' && isMovedAlone(session, timeZone) && (
        <Callout
          icon="calendar-clock-outline"
          tone="highlight"
          title={t('admin.classForm.movedAlone', weekly)}
          detail={t('admin.classForm.movedAloneHint', weekly)}
        />
      )}
      {weekly && <ScopeChoice scopes={['this', 'following']} value={scope} onChange={setScope} />}
      {scope === 'following' && <ReachChoice session={session} when={weekly} value={only} onChange={setOnly} />}
      <ClassFields form={form} {...reach} session={session} finished={finished} />
      {!finished && (
        <Panel style={styles.apart}>
          <DeleteClassRow sessionId={session.id} reach={{ scope: 'this' }} icon="trash-can-outline" onDeleted={leave} />
          {weekly && (
            <DeleteClassRow
              sessionId={session.id}
              reach={following}
              icon="calendar-remove-outline"
              detail={t(`admin.classForm.reach.${only ?? 'series'}`, weekly)}
              onDeleted={leave}
            />
          )}
        </Panel>
      )}
    </Page>
  );
};

const EditClassScreen = ({ route: { params } }) => {
  const t = useWords();
  const query = useClass(params.sessionId);
  useReadAgain(query);
  if (query.data) return <EditForm session={query.data} />;
  return (
    <Page title={t('admin.classes.title')}>
      <Loaded query={query} />
    </Page>
  );
};

const styles = StyleSheet.create({ apart: { marginTop: 10 } });

export default EditClassScreen;
