import { hasEnded } from '@kettlehour/rules/classTimes';
import { changedFields } from '@kettlehour/rules/edits';
import { classFormInput } from '@kettlehour/rules/inputs/classes';
import { dateIn, instantAt, timeIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, Loaded, Panel, Skeleton, SubmitButton } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useInputForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useChangeClass } from '../../../src/hooks/timetable';
import { formatDateAs, formatShortDay } from '../../../src/utils/dateText';
import Page from '../../common/Page';
import ClassFields from './ClassFields';
import { confirmImpact } from './confirmImpact';
import DeleteClassRow from './DeleteClassRow';
import ReachChoice from './ReachChoice';
import ScopeChoice from './ScopeChoice';

const valuesOf = ({ type, coachId, start, timeZone, durationMin, capacity, workoutId, workoutTitle, series }) => ({
  type,
  coachId,
  workoutId,
  workoutTitle,
  date: dateIn(start, timeZone),
  start: timeIn(start, timeZone),
  durationMin: String(durationMin),
  capacity: String(capacity),
  ...(series && { weekdays: series.weekdays, times: series.times, until: series.until }),
});

const EditForm = ({ loaded }) => {
  const { t } = useTranslation();
  // Edits are measured against the class as the form first showed it.
  const [session] = useState(loaded);
  const values = valuesOf(session);
  const { date, start: time } = values;
  const finished = hasEnded(session, useNow());
  const { preview, change } = useChangeClass(session.id);
  const [scope, setScope] = useState('this');
  const [only, setOnly] = useState();
  const following = { scope: 'following', only };
  const reach = scope === 'this' ? { scope } : following;

  const form = useInputForm(classFormInput(reach, session.timeZone, date), values, async (body) => {
    const shown = { ...session.series, ...session, start: instantAt(date, time, session.timeZone) };
    const edits = changedFields(shown, body);
    // Saving the following classes with no edit means "make them like this one".
    const changes = { ...(scope === 'following' && Object.keys(edits).length === 0 ? body : edits), ...reach };
    const impact = await preview.send(changes);
    const isHarmless = impact.people === 0 && (scope === 'this' || impact.classes === 0);
    if (!isHarmless && !(await confirmImpact('change', impact))) return false;
    await change.send(changes);
    return leave();
  });
  const leave = useLeaveGuard(form);

  const when = { day: formatShortDay(date), weekday: formatDateAs(date, 'dddd'), time };
  return (
    <Page
      title={t('admin.classForm.edit', when)}
      footer={<SubmitButton form={form} title={t(`admin.classForm.save.${scope}`)} />}
    >
      {finished && (
        <Callout
          icon="flag-checkered"
          tone="inkSoft"
          title={t('admin.classForm.finished')}
          detail={t('admin.classForm.finishedHint')}
        />
      )}
      {!finished && session.series && <ScopeChoice scopes={['this', 'following']} value={scope} onChange={setScope} />}
      {scope === 'following' && <ReachChoice series={session.series} when={when} value={only} onChange={setOnly} />}
      <ClassFields form={form} {...reach} session={session} finished={finished} />
      {!finished && (
        <Panel style={styles.apart}>
          <DeleteClassRow sessionId={session.id} reach={{ scope: 'this' }} icon="trash-can-outline" onDeleted={leave} />
          {session.series && (
            <DeleteClassRow
              sessionId={session.id}
              reach={following}
              icon="calendar-remove-outline"
              detail={t(`admin.classForm.reach.${only ?? 'series'}`, when)}
              onDeleted={leave}
            />
          )}
        </Panel>
      )}
    </Page>
  );
};

const EditClassScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = useClass(params.sessionId);
  // The form must not start from a saved copy that is about to be replaced.
  const isCurrent = query.isFetchedAfterMount || !query.isFetching;
  if (query.data && isCurrent) return <EditForm loaded={query.data} />;
  return (
    <Page title={t('admin.classes.title')}>
      <Loaded query={query}>{() => <Skeleton />}</Loaded>
    </Page>
  );
};

const styles = StyleSheet.create({ apart: { marginTop: 10 } });

export default EditClassScreen;
