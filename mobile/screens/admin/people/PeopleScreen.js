import { byLatestJoined } from '@kettlehour/rules/boxPeople';
import { isStaff } from '@kettlehour/rules/roles';
import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips, Link } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useIsNewcomer, usePeople } from '../../../src/hooks/people';
import { formatShortDay } from '../../../src/utils/dateText';
import Page from '../../common/Page';
import PeopleList from '../../common/people/PeopleList';

const PeopleScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { timeZone } = useMe().box;
  const isNewcomer = useIsNewcomer();
  const people = usePeople().data ?? [];
  const [filter, setFilter] = useState(params?.filter ?? 'current');

  const lists = {
    current: { keep: () => true },
    new: {
      keep: isNewcomer,
      order: byLatestJoined,
      describe: ({ joinedAt }) => t('admin.person.joined', { date: formatShortDay(dateIn(joinedAt, timeZone)) }),
    },
    staff: { keep: ({ role }) => isStaff(role) },
    expiring: { keep: ({ expiring }) => expiring },
    noMembership: { keep: ({ planName }) => planName === null },
    lapsed: { keep: ({ lapsed }) => lapsed, withLapsed: true },
  };
  const options = Object.entries(lists).map(([value, { keep }]) => ({
    value,
    title: t(`admin.people.filters.${value}`, { total: people.filter(keep).length }),
  }));

  return (
    <Page
      fixed
      title={t('admin.people.title')}
      actions={
        <Link
          title={t('admin.removed.title')}
          onPress={() => navigation.navigate('AdminRemoved')}
          style={styles.action}
        />
      }
    >
      <PeopleList
        filters={<Chips scroll label={t('admin.people.show')} options={options} value={filter} onChange={setFilter} />}
        {...lists[filter]}
        onChoose={({ id }) => navigation.navigate('AdminPerson', { userId: id })}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ action: { marginRight: 8 } });

export default PeopleScreen;
