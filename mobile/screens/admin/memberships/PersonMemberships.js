import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Heading, Link, Loaded, Panel, PanelRow } from '../../../components';
import { usePersonMemberships } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';
import { isPast } from '../../common/memberships/membershipLook';
import MembershipRow from '../../common/memberships/MembershipRow';
import AdjustSheet from './AdjustSheet';
import GrantSheet from './GrantSheet';
import RequestCard from './RequestCard';

const PAST_SHOWN = 2;

/** One person's memberships, for an admin to answer, grant, adjust and end. */
const PersonMemberships = ({ userId, noAccount }) => {
  const t = useWords();
  const navigation = useNavigation();
  const memberships = usePersonMemberships(userId);
  const [granting, setGranting] = useState(false);
  const [adjustingId, setAdjustingId] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const adjusting = memberships.data?.find(({ id, phase }) => id === adjustingId && phase !== 'ended');

  const openDetail = ({ id }) => {
    setAdjustingId(null);
    navigation.navigate('MembershipDetail', { membershipId: id });
  };

  const renderMemberships = (all) => {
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
              onPress={() => setGranting(true)}
            />
          )}
          {shown.map((membership) => (
            <MembershipRow
              key={membership.id}
              membership={membership}
              chevron
              onPress={() => (membership.phase === 'ended' ? openDetail(membership) : setAdjustingId(membership.id))}
            />
          ))}
          {shown.length < sold.length && (
            <Link title={t('memberships.showAll', { count: sold.length })} onPress={() => setShowsAll(true)} />
          )}
        </Panel>
      </>
    );
  };

  return (
    <>
      <Heading
        title={t('memberships.title')}
        link={{ title: t('memberships.manage.grant'), onPress: () => setGranting(true) }}
      />
      <Loaded query={memberships} rows={2}>
        {renderMemberships}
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
