import { searchKey } from '@kettlehour/rules/typed';
import { memo, useState } from 'react';
import { Loaded, LongList, PanelSlice, SearchBox } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePeopleSearch } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import PersonRow from './PersonRow';
import SearchOutcome from './SearchOutcome';

const PersonSlice = ({ person, first, last, describe, onChoose, onPressIn }) => (
  <PanelSlice first={first} last={last}>
    <PersonRow
      person={person}
      detail={describe?.(person)}
      onPressIn={() => onPressIn?.(person)}
      onPress={() => onChoose(person)}
    />
  </PanelSlice>
);

const ListedPerson = memo(PersonSlice);

/**
 * The box's people under a search field, for a `fixed` page. `header` sits above the field and `filters` beneath it.
 * `keep` narrows the list, `order` sorts it, and `describe` gives a row's second line. `onPressIn` precedes `onChoose`.
 * Lapsed members are there in a search, or `withLapsed`.
 */
const PeopleList = ({ header, filters, keep = () => true, order, withLapsed, onRefresh, ...row }) => {
  const t = useWords();
  const { box } = useMe();
  const [query, setQuery] = useState('');
  const isSearch = searchKey(query) !== '';
  const { current, lapsed, found } = usePeopleSearch(box.id, query, { withLapsed: withLapsed || isSearch });
  const shown = found.filter(keep);
  if (order) shown.sort(order);

  return (
    <Loaded query={current} padded>
      {() => (
        <LongList
          joined
          data={shown}
          pages={lapsed}
          onRefresh={() => Promise.all([current.refetch(), lapsed?.refetch(), onRefresh?.()])}
          header={
            <>
              {header}
              <SearchBox label={t('admin.people.search')} value={query} onChange={setQuery} />
              {filters}
            </>
          }
          ListFooterComponent={<SearchOutcome lapsed={lapsed} isSearch={isSearch} isEmpty={shown.length === 0} />}
          renderItem={({ item, index }) => (
            <ListedPerson person={item} first={index === 0} last={index === shown.length - 1} {...row} />
          )}
        />
      )}
    </Loaded>
  );
};

export default PeopleList;
