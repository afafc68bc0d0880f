import { classFigures, ratingOf } from '@kettlehour/rules/coaching/analytics';
import { FigureTiles, Loaded, Panel, PanelRow, Text } from '../../../components';
import { useClassReviews } from '../../../src/hooks/analytics';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { formatScore } from '../../../src/utils/scoreText';
import { BAND_TONES } from '../../common/results/BandPill';
import { formatPercent } from '../coachText';
import ChartCard from './ChartCard';
import RatingCard from './RatingCard';
import ReviewCard from './ReviewCard';
import ShareBars from './ShareBars';

const SEAT_TONES = { checked_in: 'positive', booked: 'highlight', absent: 'danger' };

const ClassReviews = ({ sessionId }) => {
  const t = useWords();
  return (
    <Loaded query={useClassReviews(sessionId)} rows={1}>
      {(reviews) => (
        <>
          <RatingCard title={t('coach.reviews.ratings')} rating={ratingOf(reviews)} />
          {reviews.map((review) => review.text !== '' && <ReviewCard key={review.id} review={review} />)}
        </>
      )}
    </Loaded>
  );
};

/** Worked out from the roster on the phone, so it follows each tap, offline too. */
const ClassAnalytics = ({ session, rows }) => {
  const t = useWords();
  const { user, box } = useMe();
  const { tally, expected, attendance, resultCount, cappedCount, averages, bands } = classFigures(
    rows,
    session.workout,
  );
  const bandsHint = bands ? t('coach.analytics.resultCount', { count: resultCount }) : t('coach.analytics.noBands');
  const seats = Object.entries(SEAT_TONES).map(([status, tone]) => ({
    title: t(`coach.statuses.${status}`),
    count: tally[status],
    tone,
  }));
  const spread = bands?.map(({ band, count }) => ({ title: t(`common.bands.${band}`), count, tone: BAND_TONES[band] }));

  return (
    <>
      <FigureTiles
        figures={[
          { value: formatPercent(attendance), label: t('coach.analytics.attendance') },
          { value: averages.rx && formatScore(averages.rx, user.weightUnit), label: t('coach.analytics.averageRx') },
          {
            value: averages.scaled && formatScore(averages.scaled, user.weightUnit),
            label: t('coach.analytics.averageScaled'),
          },
        ]}
      />
      {cappedCount > 0 && (
        <Text variant="meta" tone="inkFaint" center>
          {t('coach.analytics.cappedLeftOut', { count: cappedCount })}
        </Text>
      )}
      <ChartCard title={t('coach.analytics.bands')} hint={bandsHint}>
        {spread && resultCount > 0 && <ShareBars parts={spread} total={resultCount} />}
      </ChartCard>
      {expected > 0 && (
        <ChartCard title={t('coach.analytics.turnout')} hint={t('coach.analytics.turnoutHint', { count: expected })}>
          <ShareBars parts={seats} total={expected} />
        </ChartCard>
      )}
      {box.role === 'admin' || session.coachId === user.id ? (
        <ClassReviews sessionId={session.id} />
      ) : (
        <Panel>
          <PanelRow
            icon="lock-outline"
            tone="inkSoft"
            title={t('coach.reviews.closed')}
            detail={t('coach.reviews.closedHint')}
          />
        </Panel>
      )}
    </>
  );
};

export default ClassAnalytics;
