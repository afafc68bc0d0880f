import { searchKey } from '@kettlehour/rules/typed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Loaded, LongList, PanelSlice, SearchBox } from '../../../components';
import { usePeople } from '../../../src/hooks/people';
import PersonRow from './PersonRow';

/**
 * The box's people under a search field, for a `fixed` page. `header` sits above the field and `filters` beneath it.
 * `keep` narrows the list, and `describe` gives a row's second line.
 */
const PeopleList = ({ header, filters, keep = () => true, describe, onRefresh, onChoose }) => {
  const { t } = useTranslation();
  const people = usePeople();
  const [query, setQuery] = useState('');
  const keys = useMemo(() => people.data?.map(({ name, email = '' }) => searchKey(`${name}/${email}`)), [people.data]);
  const wanted = searchKey(query);
  const shown = people.data?.filter((person, index) => keys[index].includes(wanted) && keep(person));

  return (
    <Loaded query={people} padded>
      {() => (
        <LongList
          joined
          data={shown}
          onRefresh={() => Promise.all([people.refetch(), onRefresh?.()])}
          header={
            <>
              {header}
              <SearchBox label={t('admin.people.search')} value={query} onChange={setQuery} />
              {filters}
            </>
          }
          empty={
            <Empty
              icon="account-search-outline"
              title={t(wanted ? 'admin.people.noMatch' : 'admin.people.nobody')}
              hint={t(wanted ? 'admin.people.noMatchHint' : 'admin.people.nobodyHint')}
            />
          }
          renderItem={({ item, index }) => (
            <PanelSlice first={index === 0} last={index === shown.length - 1}>
              <PersonRow person={item} detail={describe?.(item)} onPress={() => onChoose(item)} />
            </PanelSlice>
          )}
        />
      )}
    </Loaded>
  );
};

export default PeopleList;
