import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Icon, Link, Loaded, Panel, PanelRow, SearchBox, Sheet } from '../../../components';
import { useWorkouts } from '../../../src/hooks/classes';
import { useMe } from '../../../src/hooks/me';
import WorkoutRow from './WorkoutRow';

/** A sheet of the box's workouts, under any `children`. `onPick` gets one, or null for none. */
const WorkoutPicker = ({ chosenId, onPick, onClose, children }) => {
  const { t } = useTranslation();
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

  const renderFound = (workouts) => {
    if (workouts.length === 0) {
      const [title, hint] = search.trim() ? ['noMatch', 'noMatchHint'] : ['none', 'whereToAdd'];
      return <Empty icon="dumbbell" title={t(`admin.workouts.${title}`)} hint={t(`admin.workouts.${hint}`)} />;
    }
    return (
      <Panel role="radiogroup" aria-label={t('admin.workouts.title')}>
        {search === '' && <PanelRow title={t('admin.workouts.without')} {...choice(null)} />}
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} {...choice(workout)} />
        ))}
      </Panel>
    );
  };

  return (
    <Sheet tall title={t('admin.workouts.choose')} onClose={onClose}>
      {children}
      <SearchBox label={t('admin.workouts.search')} value={search} onChange={setSearch} />
      <Loaded query={found}>{renderFound}</Loaded>
      {found.hasNextPage && (
        <Link
          title={t('admin.workouts.older')}
          disabled={found.isFetchingNextPage}
          onPress={() => found.fetchNextPage()}
        />
      )}
    </Sheet>
  );
};

export default WorkoutPicker;
