import { byLatestJoined } from '@kettlehour/rules/boxPeople';
import { isStaff } from '@kettlehour/rules/roles';
import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Chips, IconButton } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useIsNewcomer, usePeople } from '../../../src/hooks/people';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import PeopleList from '../../common/people/PeopleList';
import InviteAll from './InviteAll';
import PersonSheet from './PersonSheet';

const PeopleScreen = ({ navigation, route: { params } }) => {
  const t = useWords();
  const formats = useFormats();
  const { timeZone } = useMe().box;
  const isNewcomer = useIsNewcomer();
  const people = usePeople().data ?? [];
  const [filter, setFilter] = useState(params?.filter ?? 'current');
  const [isAdding, setAdding] = useState(false);
  const openPerson = ({ id }) => navigation.navigate('AdminPerson', { userId: id });
  const openImport = () => {
    setAdding(false);
    navigation.navigate('AdminImportMembers');
  };

  const lists = {
    current: { keep: () => true },
    new: {
      keep: isNewcomer,
      order: byLatestJoined,
      describe: ({ joinedAt }) => t('admin.person.joined', { date: formats.shortDay(dateIn(joinedAt, timeZone)) }),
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
        <>
          <IconButton
            icon="account-cancel-outline"
            label={t('admin.removed.title')}
            onPress={() => navigation.navigate('AdminRemoved')}
          />
          <IconButton
            icon="account-plus-outline"
            tone="brand"
            label={t('people.form.add')}
            onPress={() => setAdding(true)}
          />
        </>
      }
    >
      <PeopleList
        header={<InviteAll people={people} />}
        filters={<Chips scroll label={t('admin.people.show')} options={options} value={filter} onChange={setFilter} />}
        {...lists[filter]}
        onChoose={openPerson}
      />
      {isAdding && <PersonSheet onAdded={openPerson} onImport={openImport} onClose={() => setAdding(false)} />}
    </Page>
  );
};

export default PeopleScreen;
