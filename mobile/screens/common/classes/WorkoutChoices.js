import { useState } from 'react';
import { Empty, Icon, Link, Loaded, Panel, PanelRow, SearchBox } from '../../../components';
import { useWorkouts } from '../../../src/hooks/classes';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import WorkoutRow from './WorkoutRow';

/** The box's workouts, less those that are `taken`. `onPick` gets one, or with `offersNone` perhaps null. */
const WorkoutChoices = ({ chosenId, taken = [], offersNone, onPick }) => {
  const t = useWords();
  const [search, setSearch] = useState('');
  const found = useWorkouts(useMe().box.id, search.trim());

  const choice = (workout) => {
    const chosen = (workout?.id ?? null) === chosenId;
    return {
      role: 'radio',
      'aria-checked': chosen,
      lead: (
        <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} size={22} tone={chosen ? 'highlight' : 'inkFaint'} />
      ),
      chevron: false,
      onPress: () => onPick(workout),
    };
  };

  const renderFound = (all) => {
    const workouts = all.filter((workout) => !taken.some(({ id }) => id === workout.id));
    if (workouts.length === 0) {
      const [title, hint] = search.trim()
        ? ['noMatch', 'noMatchHint']
        : [all.length > 0 ? 'noOthers' : 'none', 'whereToAdd'];
      return <Empty icon="dumbbell" title={t(`admin.workouts.${title}`)} hint={t(`admin.workouts.${hint}`)} />;
    }
    return (
      <Panel role="radiogroup" aria-label={t('admin.workouts.title')}>
        {offersNone && search === '' && <PanelRow title={t('admin.workouts.without')} {...choice(null)} />}
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} {...choice(workout)} />
        ))}
      </Panel>
    );
  };

  return (
    <>
      <SearchBox label={t('admin.workouts.search')} value={search} onChange={setSearch} />
      <Loaded query={found}>{renderFound}</Loaded>
      {found.hasNextPage && (
        <Link
          title={t('admin.workouts.older')}
          disabled={found.isFetchingNextPage}
          onPress={() => found.fetchNextPage()}
        />
      )}
    </>
  );
};

export default WorkoutChoices;
