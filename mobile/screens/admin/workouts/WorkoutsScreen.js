import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Empty, Heading, Loaded, LongList, PanelSlice, SearchBox } from '../../../components';
import { useWorkouts } from '../../../src/hooks/classes';
import { useMe } from '../../../src/hooks/me';
import WorkoutRow from '../../common/classes/WorkoutRow';
import Page from '../../common/Page';
import DayPlan from './DayPlan';

const WorkoutsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { box } = useMe();
  const [search, setSearch] = useState('');
  const hasLibrary = useWorkouts(box.id).data?.length !== 0;
  const found = useWorkouts(box.id, search.trim());
  const shown = found.data ?? [];
  const openForm = (workout) => navigation.navigate('AdminWorkoutForm', { workout });

  const absence = hasLibrary ? 'noMatch' : 'none';
  return (
    <Page
      fixed
      title={t('admin.workouts.title')}
      footer={<ActionButton icon="plus" title={t('admin.workouts.add')} onPress={() => openForm()} />}
    >
      <LongList
        joined
        data={shown}
        pages={found}
        onRefresh={found.refetch}
        header={
          <>
            <DayPlan hasLibrary={hasLibrary} />
            <Heading title={t('admin.workouts.library')} />
            {hasLibrary && <SearchBox label={t('admin.workouts.search')} value={search} onChange={setSearch} />}
          </>
        }
        renderItem={({ item, index }) => (
          <PanelSlice first={index === 0} last={index === shown.length - 1}>
            <WorkoutRow workout={item} onPress={() => openForm(item)} />
          </PanelSlice>
        )}
        empty={
          <Loaded query={found}>
            {() => (
              <Empty icon="dumbbell" title={t(`admin.workouts.${absence}`)} hint={t(`admin.workouts.${absence}Hint`)} />
            )}
          </Loaded>
        }
      />
    </Page>
  );
};

export default WorkoutsScreen;
