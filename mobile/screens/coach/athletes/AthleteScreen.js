import { isAway } from '@kettlehour/rules/coaching/analytics';
import { Avatar, Callout, Column, FigureTiles, Heading, Loaded, Row, Text } from '../../../components';
import { useAthlete } from '../../../src/hooks/analytics';
import { useLeaveGuard } from '../../../src/hooks/forms';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { usePeople } from '../../../src/hooks/people';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { sinceText } from '../../../src/utils/personText';
import Page from '../../common/Page';
import { formatLastVisit, formatPercent } from '../coachText';
import Notes, { useNotePad } from './Notes';
import RecentResults from './RecentResults';
import WeekBars from './WeekBars';

const GuardedNotes = ({ athlete }) => {
  const pad = useNotePad(athlete);
  useLeaveGuard(pad.form);
  return <Notes pad={pad} />;
};

const Record = ({ record }) => {
  const t = useWords();
  const formats = useFormats();
  const { timeZone } = useMe().box;
  const today = useBoxToday();
  const { athlete, lastVisit, checkIns, attendance, missed } = record;
  const listed = usePeople().data?.find(({ id }) => id === athlete.id);
  const facts = [lastVisit && formatLastVisit(lastVisit, today), sinceText(record, timeZone, formats)];

  return (
    <>
      <Row gap={12}>
        <Avatar person={athlete} size={56} />
        <Column grow gap={2}>
          <Text role="heading" variant="sheetTitle">
            {athlete.name}
          </Text>
          <Text variant="detail" tone="inkSoft">
            {joinWithDots(...facts)}
          </Text>
        </Column>
      </Row>
      {isAway({ ...listed, ...record }, today, timeZone) && (
        <Callout icon="account-clock-outline" title={t('coach.athlete.away')} detail={t('coach.athlete.awayHint')} />
      )}
      <Heading title={t('coach.athlete.period')} />
      <FigureTiles
        figures={[
          { value: checkIns, label: t('coach.analytics.checkIns') },
          { value: missed, label: t('coach.athlete.missed') },
          { value: formatPercent(attendance), label: t('coach.analytics.attendance') },
        ]}
      />
      {checkIns > 0 && <WeekBars weeks={record.weeks} />}
      <GuardedNotes athlete={athlete} />
      <RecentResults results={record.results} isUnderChart={checkIns > 0} />
    </>
  );
};

const AthleteScreen = ({ route }) => {
  const t = useWords();
  const query = useAthlete(route.params.userId);
  return (
    <Page title={t('coach.athlete.title')} onRefresh={query.refetch}>
      <Loaded query={query}>{(record) => <Record record={record} />}</Loaded>
    </Page>
  );
};

export default AthleteScreen;
