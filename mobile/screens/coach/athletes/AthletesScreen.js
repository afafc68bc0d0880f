import { isAway } from '@kettlehour/rules/coaching/analytics';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { Chips, Heading, Loaded, Text } from '../../../components';
import { useAthleteAhead, useVisitors } from '../../../src/hooks/analytics';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { usePeople } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import PeopleList from '../../common/people/PeopleList';
import { formatLastVisit } from '../coachText';

// Every check-in changes the visits, and through a context that redraws no row.
const VisitsContext = createContext(null);

const Visits = ({ person }) => {
  const t = useWords();
  const { visitors, away, today } = useContext(VisitsContext);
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

const describe = (person) => <Visits person={person} />;

const AthleteList = ({ visitors, onRefresh }) => {
  'use memo';
  const t = useWords();
  const { navigate } = useNavigation();
  const { timeZone } = useMe().box;
  const today = useBoxToday();
  const people = usePeople().data;
  const readAthlete = useAthleteAhead();
  const [onlyAway, setOnlyAway] = useState(false);
  const away = new Set(people?.filter((person) => isAway({ ...person, ...visitors[person.id] }, today, timeZone)));

  return (
    <VisitsContext value={{ visitors, away, today }}>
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
        onPressIn={readAthlete}
        onChoose={({ id }) => navigate('Athlete', { userId: id })}
      />
    </VisitsContext>
  );
};

const AthletesScreen = () => {
  const query = useVisitors();
  return (
    <Page fixed>
      <Loaded query={query} padded>
        {(visitors) => <AthleteList visitors={visitors} onRefresh={query.refetch} />}
      </Loaded>
    </Page>
  );
};

export default AthletesScreen;
