import { isCounted } from '@kettlehour/rules/memberships';
import { useTranslation } from 'react-i18next';
import { Card, FigureTiles, Heading, Loaded, LongList, PanelSlice, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useLedger } from '../../../src/hooks/memberships';
import { formatDate } from '../../../src/utils/dateText';
import Page from '../Page';
import Facts from './Facts';
import LedgerLine from './LedgerLine';
import PhasePill from './PhasePill';
import Price from './Price';

const classesUsed = (lines) =>
  lines.reduce((used, { reason, change }) => (reason.startsWith('check_in') ? used - change : used), 0);

const figuresOf = (membership, lines) => {
  const { phase, classesLeft, reserved, daysLeft } = membership;
  if (isCounted(membership)) return { classesLeft, reserved, used: classesUsed(lines) };
  return phase === 'active' || phase === 'expiring' ? { daysLeft, booked: reserved } : null;
};

const Summary = ({ membership, lines }) => {
  const { t } = useTranslation();
  const { name, start, end, endedOn, terms } = membership;
  const labelled = (values) =>
    Object.entries(values).map(([key, value]) => ({ label: t(`memberships.detail.${key}`), value }));
  const figures = figuresOf(membership, lines);
  const until = endedOn ? { endedOn: formatDate(endedOn) } : { end: end ? formatDate(end) : t('memberships.noExpiry') };

  return (
    <>
      <Heading variant="title" title={name}>
        <PhasePill membership={membership} />
      </Heading>
      {figures && <FigureTiles figures={labelled(figures)} />}
      <Facts facts={labelled({ start: formatDate(start), ...until, price: <Price of={membership} size={22} /> })} />
      {terms !== '' && (
        <Card>
          <Text variant="caps" tone="inkFaint">
            {t('memberships.plans.terms')}
          </Text>
          <Text selectable>{terms}</Text>
        </Card>
      )}
      {!isCounted(membership) && lines.length > 0 && <Heading title={t('memberships.ledger.changes')} />}
      {isCounted(membership) && (
        <>
          <Heading title={t('memberships.card.usage')} />
          <Text variant="detail" tone="inkSoft">
            {t('memberships.ledger.hint')}
          </Text>
        </>
      )}
    </>
  );
};

const MembershipDetailScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { box } = useMe();
  const ledger = useLedger(params.membershipId);

  return (
    <Page title={t('memberships.detail.title')} fixed>
      <Loaded query={ledger} padded>
        {({ membership, items }) => (
          <LongList
            joined
            data={items}
            onRefresh={ledger.refetch}
            header={<Summary membership={membership} lines={items} />}
            renderItem={({ item, index }) => (
              <PanelSlice first={index === 0} last={index === items.length - 1}>
                <LedgerLine line={item} holderId={membership.userId} timeZone={box.timeZone} />
              </PanelSlice>
            )}
          />
        )}
      </Loaded>
    </Page>
  );
};

export default MembershipDetailScreen;
