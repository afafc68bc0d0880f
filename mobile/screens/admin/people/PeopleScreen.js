import { isStaff } from '@kettlehour/rules/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components';
import { usePeople } from '../../../src/hooks/people';
import Page from '../../common/Page';
import PeopleList from '../../common/people/PeopleList';

const FILTERS = {
  current: () => true,
  staff: ({ role }) => isStaff(role),
  expiring: ({ expiring }) => expiring,
  noMembership: ({ planName }) => planName === null,
  lapsed: ({ lapsed }) => lapsed,
};

const PeopleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const people = usePeople().data ?? [];
  const [filter, setFilter] = useState('current');
  const options = Object.entries(FILTERS).map(([value, keep]) => ({
    value,
    title: t(`admin.people.filters.${value}`, { total: people.filter(keep).length }),
  }));

  return (
    <Page fixed title={t('admin.people.title')}>
      <PeopleList
        filters={<Chips scroll label={t('admin.people.show')} options={options} value={filter} onChange={setFilter} />}
        keep={FILTERS[filter]}
        withLapsed={filter === 'lapsed'}
        onChoose={({ id }) => navigation.navigate('AdminPerson', { userId: id })}
      />
    </Page>
  );
};

export default PeopleScreen;
