import { ActionButton, Heading, Loaded, Panel } from '../../../components';
import { useAllPlans } from '../../../src/hooks/plans';
import { useWords } from '../../../src/i18n/words';
import PlanRow from '../../common/memberships/PlanRow';
import Page from '../../common/Page';
import NoPlans from './NoPlans';

const PlansScreen = ({ navigation }) => {
  const t = useWords();
  const plans = useAllPlans();
  const openForm = (plan) => navigation.navigate('AdminPlanForm', { plan });

  const renderShelf = (title, shelf) =>
    shelf.length > 0 && (
      <>
        <Heading variant="caps" title={title} />
        <Panel>
          {shelf.map((plan) => (
            <PlanRow
              key={plan.id}
              plan={plan}
              note={plan.holders > 0 && t('memberships.adminPlans.holders', { count: plan.holders })}
              onPress={() => openForm(plan)}
            />
          ))}
        </Panel>
      </>
    );

  return (
    <Page
      title={t('memberships.plans.title')}
      onRefresh={plans.refetch}
      footer={
        plans.data?.length > 0 && (
          <ActionButton icon="plus" title={t('memberships.adminPlans.add')} onPress={() => openForm()} />
        )
      }
    >
      <Loaded query={plans}>
        {(all) => (
          <>
            {all.length === 0 && <NoPlans onAdd={() => openForm()} />}
            {renderShelf(
              t('memberships.adminPlans.onSale'),
              all.filter(({ archived, listed = true }) => !archived && listed),
            )}
            {renderShelf(
              t('memberships.adminPlans.unlisted'),
              all.filter(({ archived, listed = true }) => !archived && !listed),
            )}
            {renderShelf(
              t('memberships.adminPlans.archived'),
              all.filter(({ archived }) => archived),
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
};

export default PlansScreen;
