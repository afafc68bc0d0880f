import { matchesSearch } from '@kettlehour/rules/search';
import { useState } from 'react';
import { Empty, Loaded, LongList, SearchBox, Text } from '../../../components';
import { useRequests } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import RequestCard from './RequestCard';

const SEARCH_FROM = 6;

const oldestFirst = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

const RequestsScreen = () => {
  const t = useWords();
  const requests = useRequests();
  const [query, setQuery] = useState('');
  // An activated request keeps its place for this visit: a double tap must not reach the next, unpaid one.
  const [tapped, setTapped] = useState([]);

  const handleActivate = async (request, worked) => {
    const others = (list) => list.filter(({ id }) => id !== request.id);
    setTapped((list) => [...others(list), request]);
    if (!(await worked)) setTapped(others);
  };

  const renderList = (pending) => {
    const activated = tapped.filter(({ id }) => pending.every((request) => request.id !== id));
    const all = [...pending, ...activated].sort(oldestFirst);
    if (all.length === 0) {
      return (
        <Empty
          icon="check-all"
          tone="positive"
          title={t('memberships.requests.empty')}
          hint={t('memberships.requests.emptyHint')}
        />
      );
    }
    const header = (
      <>
        <Text variant="detail" tone="inkSoft">
          {t('memberships.requests.hint')}
        </Text>
        {(all.length >= SEARCH_FROM || query !== '') && (
          <SearchBox label={t('memberships.requests.search')} value={query} onChange={setQuery} />
        )}
      </>
    );
    return (
      <LongList
        data={all.filter(({ member }) => matchesSearch(member.name, query))}
        header={header}
        empty={<Empty icon="magnify" tone="inkSoft" title={t('memberships.requests.noMatch')} />}
        onRefresh={requests.refetch}
        // The key keeps a recycled card from inheriting another request's busy buttons.
        renderItem={({ item }) => (
          <RequestCard
            key={item.id}
            request={item}
            activated={activated.includes(item)}
            onActivate={(worked) => handleActivate(item, worked)}
          />
        )}
      />
    );
  };

  return (
    <Page title={t('memberships.requests.title')} fixed>
      <Loaded query={requests} padded>
        {renderList}
      </Loaded>
    </Page>
  );
};

export default RequestsScreen;
