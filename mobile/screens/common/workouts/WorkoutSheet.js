import { matchesSearch } from '@kettlehour/rules/typed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Icon, Loaded, Panel, PanelRow, SearchBox, Sheet, Text } from '../../../components';
import { useWorkouts } from '../../../src/hooks/classes';
import { useMe } from '../../../src/hooks/me';

const MOST_SHOWN = 40;

const Choice = ({ chosen, ...row }) => (
  <PanelRow role="radio" aria-checked={chosen} label={row.title} chevron={false} {...row}>
    <Icon name={chosen ? 'check-circle' : 'circle-outline'} size={22} tone={chosen ? 'highlight' : 'fieldLine'} />
  </PanelRow>
);

/** Picks one of the box's workouts. `value` is an id, and `onChoose` gets the workout, or null for none. */
const WorkoutSheet = ({ value, onChoose, onClose, children }) => {
  const { t } = useTranslation();
  const workouts = useWorkouts(useMe().box.id);
  const [query, setQuery] = useState('');

  const renderChoices = (all) => {
    const found = all.filter(({ title, description }) => matchesSearch(`${title}/${description}`, query));
    if (found.length === 0) {
      const words = all.length === 0 ? 'coach.workout.none' : 'coach.workout.noMatch';
      return <Empty icon="dumbbell" title={t(words)} hint={t(`${words}Hint`)} />;
    }
    return (
      <>
        <Panel role="radiogroup" aria-label={t('coach.workout.title')}>
          {query === '' && <Choice title={t('coach.workout.clear')} chosen={!value} onPress={() => onChoose(null)} />}
          {found.slice(0, MOST_SHOWN).map((workout) => (
            <Choice
              key={workout.id}
              title={workout.title}
              detail={
                <Text variant="detail" tone="inkSoft" lines={1}>
                  {[t(`common.formats.${workout.format}`), ...workout.description.split('\n')]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              }
              chosen={workout.id === value}
              onPress={() => onChoose(workout)}
            />
          ))}
        </Panel>
        {found.length > MOST_SHOWN && (
          <Text variant="detail" tone="inkFaint" center>
            {t('coach.searchForMore', { count: found.length - MOST_SHOWN })}
          </Text>
        )}
      </>
    );
  };

  return (
    <Sheet tall title={t('coach.workout.choose')} onClose={onClose}>
      <SearchBox label={t('coach.workout.search')} value={query} onChange={setQuery} />
      {children}
      <Loaded query={workouts}>{renderChoices}</Loaded>
    </Sheet>
  );
};

export default WorkoutSheet;
