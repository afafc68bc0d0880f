import { byLatestJoined } from '@kettlehour/rules/boxPeople';
import { isStaff } from '@kettlehour/rules/roles';
import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Chips, IconButton, useAnswerFirst } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { personMembershipsRead } from '../../../src/hooks/memberships';
import { useIsNewcomer, usePeople } from '../../../src/hooks/people';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import PeopleList from '../../common/people/PeopleList';
import AddMember from './AddMember';
import InviteAll from './InviteAll';

const Filters = (chips) => <Chips scroll {...chips} {...useAnswerFirst(chips)} />;

const PeopleScreen = ({ navigation, route: { params } }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const { id: boxId, timeZone } = useMe().box;
  const readAhead = useReadAhead();
  const isNewcomer = useIsNewcomer();
  const people = usePeople().data ?? [];
  const [filter, setFilter] = useState(params?.filter ?? 'current');
  const readPerson = ({ id }) => readAhead(...personMembershipsRead(boxId, id));
  const openPerson = ({ id }) => navigation.navigate('AdminPerson', { userId: id });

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
          <AddMember onAdded={openPerson} />
        </>
      }
    >
      <PeopleList
        header={<InviteAll people={people} />}
        filters={<Filters label={t('admin.people.show')} options={options} value={filter} onChange={setFilter} />}
        {...lists[filter]}
        onPressIn={readPerson}
        onChoose={openPerson}
      />
    </Page>
  );
};

export default PeopleScreen;
