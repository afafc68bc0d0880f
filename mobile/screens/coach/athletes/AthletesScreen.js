import { isAway } from '@kettlehour/rules/coaching/analytics';
import { useMemo, useState } from 'react';
import { Chips, Heading, Loaded, Text } from '../../../components';
import { useVisitors } from '../../../src/hooks/analytics';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { usePeople } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import PeopleList from '../../common/people/PeopleList';
import { formatLastVisit } from '../coachText';

const AthleteList = ({ visitors, onRefresh, onChoose }) => {
  const t = useWords();
  const { timeZone } = useMe().box;
  const today = useBoxToday();
  const people = usePeople().data;
  const [onlyAway, setOnlyAway] = useState(false);
  const away = useMemo(
    () => new Set(people?.filter((person) => isAway({ ...person, ...visitors[person.id] }, today, timeZone))),
    [people, visitors, today, timeZone],
  );

  const describe = (person) => {
    const { lastVisit, recentVisits } = visitors[person.id] ?? {};
    return (
      <>
        <Text variant="detail" tone={away.has(person) ? 'waiting' : 'inkSoft'}>
          {lastVisit ? formatLastVisit(lastVisit, today) : t('coach.athletes.never')}
        </Text>
        {recentVisits > 0 && (
          <Text variant="meta" tone="inkFaint">
            {t('coach.athletes.recent', { count: recentVisits })}
          </Text>
        )}
      </>
    );
  };

  return (
    <PeopleList
      header={<Heading variant="title" title={t('common.tabs.Athletes')} />}
      filters={
        <Chips
          label={t('coach.athletes.show')}
          value={onlyAway}
          onChange={setOnlyAway}
          options={[
            { value: false, title: t('coach.athletes.current', { count: people?.length }) },
            { value: true, title: t('coach.athletes.away', { count: away.size }) },
          ]}
        />
      }
      keep={(person) => !onlyAway || away.has(person)}
      describe={describe}
      onRefresh={onRefresh}
      onChoose={onChoose}
    />
  );
};

const AthletesScreen = ({ navigation }) => {
  const query = useVisitors();
  const handleChoose = ({ id }) => navigation.navigate('Athlete', { userId: id });
  return (
    <Page fixed>
      <Loaded query={query} padded>
        {(visitors) => <AthleteList visitors={visitors} onRefresh={query.refetch} onChoose={handleChoose} />}
      </Loaded>
    </Page>
  );
};

export default AthletesScreen;
