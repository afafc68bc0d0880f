import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Empty, Loaded, LongList, PanelSlice, SearchBox } from '../../../components';
import { useWorkouts } from '../../../src/hooks/classes';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import WorkoutRow from '../../common/classes/WorkoutRow';

const Library = ({ header, hasLibrary }) => {
  const t = useWords();
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const found = useWorkouts(useMe().box.id, search.trim());
  const shown = found.data ?? [];
  const absence = hasLibrary ? 'noMatch' : 'none';
  return (
    <LongList
      joined
      data={shown}
      pages={found}
      onRefresh={found.refetch}
      header={
        <>
          {header}
          {hasLibrary && <SearchBox label={t('admin.workouts.search')} value={search} onChange={setSearch} />}
        </>
      }
      renderItem={({ item, index }) => (
        <PanelSlice first={index === 0} last={index === shown.length - 1}>
          <WorkoutRow workout={item} onPress={() => navigate('WorkoutForm', { workout: item })} />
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
  );
};

export default Library;
