import { StyleSheet } from 'react-native';
import { Card, Column, Empty, Heading, IconTile, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePlans } from '../../../src/hooks/plans';
import { useWords } from '../../../src/i18n/words';
import { planIcon } from '../../common/memberships/membershipLook';
import Page from '../../common/Page';

// People head a paragraph with a few words on a line of their own.
const HEADED = /^([^\s*•-].{0,38}[^\s.,;!])\n([\s\S]+)$/;

const Clause = ({ text }) => {
  const [, heading, body = text] = HEADED.exec(text) ?? [];
  return (
    <Column gap={2}>
      {heading && <Text variant="cardTitle">{heading}</Text>}
      <Text tone={heading ? 'inkSoft' : 'ink'} selectable>
        {body}
      </Text>
    </Column>
  );
};

const TermsScreen = () => {
  const t = useWords();
  const { box } = useMe();
  const plans = (usePlans().data ?? []).filter(({ terms }) => terms !== '');

  return (
    <Page title={t('memberships.terms.title')}>
      {box.termsText ? (
        <>
          <Heading variant="title" title={box.name} />
          <Card style={styles.clauses}>
            {box.termsText.split(/\n{2,}/).map((text, index) => (
              <Clause key={index} text={text} />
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

const styles = StyleSheet.create({ clauses: { gap: 16 } });

export default TermsScreen;
