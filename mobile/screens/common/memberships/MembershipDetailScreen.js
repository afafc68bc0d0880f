import { isCounted } from '@kettlehour/rules/memberships';
import { openPauses } from '@kettlehour/rules/pauses';
import { Card, FigureTiles, Heading, Loaded, LongList, PanelSlice, Text } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useLedger } from '../../../src/hooks/memberships';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../Page';
import Facts from './Facts';
import LedgerLine from './LedgerLine';
import PauseCallout from './PauseCallout';
import PhasePill from './PhasePill';
import Price from './Price';
import { ruleFacts } from './ruleFacts';

const classesUsed = (lines) =>
  lines.reduce((used, { reason, change }) => (reason.startsWith('check_in') ? used - change : used), 0);

const figuresOf = (membership, lines, t) => {
  const { phase, classesLeft, reserved, daysLeft, thisWeek: used, classesPerWeek: limit } = membership;
  if (isCounted(membership)) return { classesLeft, reserved, used: classesUsed(lines) };
  const week = limit && { thisWeek: t('memberships.week.count', { used, limit }) };
  return phase === 'active' || phase === 'expiring' ? { ...week, daysLeft, booked: reserved } : null;
};

const Summary = ({ membership, lines }) => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  const { name, start, end, endedOn, terms } = membership;
  const labelled = (values) =>
    Object.entries(values).map(([key, value]) => ({ label: t(`memberships.detail.${key}`), value }));
  const figures = figuresOf(membership, lines, t);
  const until = endedOn
    ? { endedOn: formats.date(endedOn) }
    : { end: end ? formats.date(end) : t('memberships.noExpiry') };

  return (
    <>
      <Heading variant="title" title={name}>
        <PhasePill membership={membership} />
      </Heading>
      {openPauses(membership, today).map((pause) => (
        <PauseCallout key={pause.id} pause={pause} />
      ))}
      {figures && <FigureTiles figures={labelled(figures)} />}
      <Facts
        facts={[
          ...labelled({ start: formats.date(start), ...until, price: <Price of={membership} size={22} /> }),
          ...ruleFacts(membership),
        ]}
      />
      {terms !== '' && (
        <Card>
          <Text variant="caps" tone="inkFaint">
            {t('memberships.plans.terms')}
          </Text>
          <Text selectable>{terms}</Text>
        </Card>
      )}
      {(isCounted(membership) || lines.length > 0) && <Heading title={t('memberships.card.usage')} />}
      {isCounted(membership) && (
        <Text variant="detail" tone="inkSoft">
          {t('memberships.ledger.hint')}
        </Text>
      )}
    </>
  );
};

const MembershipDetailScreen = ({ route: { params } }) => {
  const t = useWords();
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
