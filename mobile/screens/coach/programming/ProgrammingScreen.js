import { addDays, mondayOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Link, Loaded, QuickSegments } from '../../../components';
import { useHasWorkouts } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useParamState } from '../../../src/hooks/paramState';
import { copyImpactRead, useProgramming } from '../../../src/hooks/programming';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import Library from './Library';
import Week from './Week';
import WeekBar from './WeekBar';

const VIEWS = ['week', 'library'];

const ProgrammingScreen = ({ navigation, route }) => {
  'use memo';
  const t = useWords();
  const readAhead = useReadAhead();
  const { box } = useMe();
  const today = useBoxToday();
  const [view, setView] = useState('week');
  const [date, setDate] = useParamState(route.params, 'date');
  const monday = mondayOf(date ?? today);
  const week = useProgramming(box.id, monday);
  const hasLibrary = useHasWorkouts(box.id);

  const lines = week.data?.items ?? [];
  const isPlanned = lines.some(({ versions }) => versions.length > 0);
  const from = isPlanned ? monday : addDays(monday, -7);
  const copy = { from, to: addDays(from, 7), days: 7 };
  const copyLink = view === 'week' && hasLibrary && lines.length > 0 && (
    <Link
      title={t(isPlanned ? 'programming.copyWeek' : 'programming.copyLastWeek')}
      onPressIn={() => readAhead(...copyImpactRead(box.id, copy))}
      onPress={() => navigation.navigate('CopyProgramming', copy)}
      style={styles.copy}
    />
  );
  const views = (
    <QuickSegments
      label={t('programming.views.label')}
      options={VIEWS.map((value) => ({ value, title: t(`programming.views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Page
      fixed={view === 'library'}
      title={t('admin.workouts.title')}
      actions={copyLink}
      onRefresh={week.refetch}
      footer={
        <ActionButton
          icon="plus"
          title={t('admin.workouts.add')}
          onPress={() => navigation.navigate('WorkoutForm', {})}
        />
      }
    >
      {view === 'library' ? (
        <Library header={views} hasLibrary={hasLibrary} />
      ) : (
        <>
          {views}
          <WeekBar date={monday} onChange={setDate} />
          <Loaded query={week}>
            {(planned) => <Week key={monday} week={planned} monday={monday} hasLibrary={hasLibrary} />}
          </Loaded>
        </>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ copy: { paddingHorizontal: 8 } });

export default ProgrammingScreen;
