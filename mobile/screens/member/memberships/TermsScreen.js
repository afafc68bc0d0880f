import { useTranslation } from 'react-i18next';
import { Card, Empty, Heading, IconTile, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePlans } from '../../../src/hooks/plans';
import { planIcon } from '../../common/memberships/membershipLook';
import Page from '../../common/Page';

const TermsScreen = () => {
  const { t } = useTranslation();
  const { box } = useMe();
  const plans = (usePlans().data ?? []).filter(({ terms }) => terms !== '');

  return (
    <Page title={t('memberships.terms.title')}>
      {box.termsText ? (
        <>
          <Heading variant="title" title={box.name} />
          <Card>
            {box.termsText.split(/\n{2,}/).map((paragraph, index) => (
              <Text key={index} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        </>
      ) : (
        <Empty
          icon="file-document-outline"
          title={t('memberships.terms.empty')}
          hint={t('memberships.terms.emptyHint', { name: box.name })}
        />
      )}
      {plans.length > 0 && <Heading title={t('memberships.terms.plans')} />}
      {plans.map((plan) => (
        <Card key={plan.id}>
          <Row gap={10}>
            <IconTile icon={planIcon(plan)} />
            <Text variant="cardTitle" grow>
              {plan.name}
            </Text>
          </Row>
          <Text tone="inkSoft" selectable>
            {plan.terms}
          </Text>
        </Card>
      ))}
    </Page>
  );
};

export default TermsScreen;
