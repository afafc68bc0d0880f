import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Heading, Link, Loaded, Panel, PanelRow } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePersonMemberships } from '../../../src/hooks/memberships';
import { allPlansRead } from '../../../src/hooks/plans';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import { isPast } from '../../common/memberships/membershipLook';
import MembershipRow from '../../common/memberships/MembershipRow';
import AdjustSheet from './AdjustSheet';
import GrantSheet from './GrantSheet';
import RequestCard from './RequestCard';

const PAST_SHOWN = 2;

const Memberships = ({ all, onGrant, onOpen, onAdjust }) => {
  'use memo';
  const t = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const requests = all.filter(({ phase }) => phase === 'pending');
  const sold = all.filter(({ phase }) => phase !== 'pending');
  const shown = [
    ...sold.filter((each) => !isPast(each)),
    ...sold.filter(isPast).slice(0, showsAll ? undefined : PAST_SHOWN),
  ];
  return (
    <>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      <Panel>
        {all.length === 0 && (
          <PanelRow
            icon="ticket-outline"
            tone="inkSoft"
            title={t('memberships.manage.none')}
            detail={t('memberships.manage.noneHint')}
            onPress={onGrant}
          />
        )}
        {shown.map((membership) => (
          <MembershipRow
            key={membership.id}
            membership={membership}
            chevron
            onPress={() => (membership.phase === 'ended' ? onOpen(membership) : onAdjust(membership.id))}
          />
        ))}
        {shown.length < sold.length && (
          <Link title={t('memberships.showAll', { count: sold.length })} onPress={() => setShowsAll(true)} />
        )}
      </Panel>
    </>
  );
};

/** One person's memberships, for an admin to answer, grant, adjust and end. */
const PersonMemberships = ({ userId, noAccount }) => {
  'use memo';
  const t = useWords();
  const navigation = useNavigation();
  const { box } = useMe();
  const readAhead = useReadAhead();
  const memberships = usePersonMemberships(userId);
  const [granting, setGranting] = useState(false);
  const [adjustingId, setAdjustingId] = useState(null);
  const adjusting = memberships.data?.find(({ id, phase }) => id === adjustingId && phase !== 'ended');

  const openDetail = ({ id }) => {
    setAdjustingId(null);
    navigation.navigate('MembershipDetail', { membershipId: id });
  };
  const readPlans = () => readAhead(...allPlansRead(box.id));
  const handleGrant = () => setGranting(true);

  return (
    <>
      <Heading
        title={t('memberships.title')}
        link={{ title: t('memberships.manage.grant'), onPressIn: readPlans, onPress: handleGrant }}
      />
      <Loaded query={memberships} rows={2}>
        {(all) => <Memberships all={all} onGrant={handleGrant} onOpen={openDetail} onAdjust={setAdjustingId} />}
      </Loaded>
      {granting && (
        <GrantSheet userId={userId} memberships={memberships.data ?? []} onClose={() => setGranting(false)} />
      )}
      {adjusting && (
        <AdjustSheet
          membership={adjusting}
          memberships={memberships.data}
          noAccount={noAccount}
          onOpenDetail={() => openDetail(adjusting)}
          onClose={() => setAdjustingId(null)}
        />
      )}
    </>
  );
};

export default PersonMemberships;
