import { byPayingOrder } from '@kettlehour/rules/memberships';
import { withoutSpentTrials } from '@kettlehour/rules/planRules';
import { useState } from 'react';
import { Empty, Heading, Loaded, Panel } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useMyMemberships } from '../../../src/hooks/memberships';
import { usePlans } from '../../../src/hooks/plans';
import { useWords } from '../../../src/i18n/words';
import { isPast } from '../../common/memberships/membershipLook';
import MembershipRow from '../../common/memberships/MembershipRow';
import PlanRow from '../../common/memberships/PlanRow';
import Page from '../../common/Page';
import BannerSlot from '../banners/BannerSlot';
import MembershipCard from './MembershipCard';
import PastMemberships from './PastMemberships';
import PlanSheet from './PlanSheet';
import RenewalBanner from './RenewalBanner';

const MembershipsScreen = ({ navigation }) => {
  const t = useWords();
  const { box, boxes } = useMe();
  const mine = useMyMemberships();
  const plans = usePlans();
  const [openPlanId, setOpenPlanId] = useState(null);

  const memberships = mine.data ?? [];
  const onSale = withoutSpentTrials(plans.data ?? [], memberships);
  const inPhase = (...phases) => memberships.filter(({ phase }) => phases.includes(phase)).sort(byPayingOrder);
  const planOf = (id) => onSale.find((plan) => plan.id === id);
  const requestFor = (id) => inPhase('pending').find(({ planId }) => planId === id);
  const isLapsed = (id) => memberships.every((each) => each.planId !== id || isPast(each));
  const handleOpen = ({ id }) => navigation.navigate('MembershipDetail', { membershipId: id });

  const renderMine = () => {
    if (memberships.every(isPast)) {
      return (
        onSale.length > 0 && (
          <Empty icon="ticket-outline" title={t('memberships.none.title')} hint={t('memberships.none.hint')} />
        )
      );
    }
    return (
      <>
        {inPhase('active', 'expiring').map((membership, index) => (
          <MembershipCard
            key={membership.id}
            membership={membership}
            hero={index === 0}
            renewal={requestFor(membership.planId) ? 'requested' : planOf(membership.planId) && 'open'}
            onOpen={() => handleOpen(membership)}
          />
        ))}
        {inPhase('paused', 'upcoming', 'pending').length > 0 && (
          <Panel>
            {inPhase('paused', 'upcoming').map((next) => (
              <MembershipRow key={next.id} membership={next} onPress={() => handleOpen(next)} />
            ))}
            {inPhase('pending').map((request) => (
              <MembershipRow
                key={request.id}
                membership={request}
                detail={t('memberships.payAtDesk')}
                onPress={() => setOpenPlanId(request.planId)}
              />
            ))}
          </Panel>
        )}
      </>
    );
  };

  const renderPlans = () => {
    if (onSale.length === 0) {
      const wayOn =
        box.role === 'admin'
          ? { action: { title: t('memberships.adminPlans.add'), onPress: () => navigation.navigate('AdminPlanForm') } }
          : { hint: t('memberships.plans.emptyHint') };
      return <Empty icon="ticket-outline" title={t('memberships.plans.empty')} {...wayOn} />;
    }
    return (
      <Panel>
        {onSale.map((plan) => (
          <PlanRow key={plan.id} plan={plan} onPress={() => setOpenPlanId(plan.id)} />
        ))}
      </Panel>
    );
  };

  return (
    <Page title={t('memberships.title')} onRefresh={() => Promise.all([mine.refetch(), plans.refetch()])}>
      {boxes.length > 1 && <Heading variant="caps" title={box.name} />}
      <BannerSlot>{(onAnswered) => <RenewalBanner onAnswered={onAnswered} />}</BannerSlot>
      <Loaded query={mine} rows={2}>
        {renderMine}
      </Loaded>
      <Heading
        title={t('memberships.plans.title')}
        link={{ title: t('memberships.terms.title'), onPress: () => navigation.navigate('Terms') }}
      />
      <Loaded query={plans} rows={3}>
        {renderPlans}
      </Loaded>
      <PastMemberships
        past={memberships.filter(isPast)}
        lapsedPlanIds={onSale.map(({ id }) => id).filter(isLapsed)}
        onOpen={handleOpen}
      />
      {(planOf(openPlanId) ?? requestFor(openPlanId)) && (
        <PlanSheet plan={planOf(openPlanId)} pending={requestFor(openPlanId)} onClose={() => setOpenPlanId(null)} />
      )}
    </Page>
  );
};

export default MembershipsScreen;
