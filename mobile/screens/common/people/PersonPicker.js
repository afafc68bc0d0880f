import { useState } from 'react';
import { Column, Loaded, Panel, SearchBox, Text } from '../../../components';
import { usePeopleSearch } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import PersonRow from './PersonRow';
import SearchOutcome from './SearchOutcome';

const MOST_SHOWN = 5;

/** Searches the box's people. `narrow` gives those of the found who may be picked, in order. */
const PersonPicker = ({ boxId, narrow, onPick }) => {
  const t = useWords();
  const [query, setQuery] = useState('');
  const { current, lapsed, found } = usePeopleSearch(boxId, query, { withLapsed: true });
  const others = narrow(found);

  return (
    <Column gap={8}>
      <SearchBox label={t('admin.people.search')} value={query} onChange={setQuery} />
      <Loaded query={current}>
        {() => (
          <>
            {others.length > 0 && (
              <Panel>
                {others.slice(0, MOST_SHOWN).map((person) => (
                  <PersonRow
                    key={person.id}
                    person={person}
                    detail={person.email}
                    chevron={false}
                    onPress={() => onPick(person)}
                  />
                ))}
              </Panel>
            )}
            {others.length > MOST_SHOWN ? (
              <Text variant="detail" tone="inkFaint" center>
                {t('admin.people.more')}
              </Text>
            ) : (
              <SearchOutcome lapsed={lapsed} isSearch={query !== ''} isEmpty={others.length === 0} />
            )}
          </>
        )}
      </Loaded>
    </Column>
  );
};

export default PersonPicker;
