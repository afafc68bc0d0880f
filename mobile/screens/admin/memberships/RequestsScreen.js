import { matchesSearch } from '@kettlehour/rules/typed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Loaded, LongList, SearchBox, Text } from '../../../components';
import { useRequests } from '../../../src/hooks/memberships';
import Page from '../../common/Page';
import RequestCard from './RequestCard';

const SEARCH_FROM = 6;

const RequestsScreen = () => {
  const { t } = useTranslation();
  const requests = useRequests();
  const [query, setQuery] = useState('');

  const renderList = (all) => {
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
        <Text tone="inkSoft">{t('memberships.requests.hint')}</Text>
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
        renderItem={({ item }) => <RequestCard key={item.id} request={item} />}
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
