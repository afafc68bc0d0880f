import { PERIOD_WEEKS } from '@kettlehour/rules/coaching/analytics';
import { Chips, Empty, FigureTiles, Heading, Loaded, TrendGraph } from '../../../components';
import { useAnalytics, useWrittenReviews } from '../../../src/hooks/analytics';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { useCoachView } from '../../../src/stores/coaching';
import Page from '../../common/Page';
import { formatPercent } from '../coachText';
import WhoseSegments from '../WhoseSegments';
import ChartCard from './ChartCard';
import FillGrid from './FillGrid';
import RatingCard from './RatingCard';
import ReviewCard from './ReviewCard';

const REVIEWS_SHOWN = 3;

const Trend = ({ weeks }) => {
  const t = useWords();
  const formats = useFormats();
  const points = weeks
    .filter(({ attendance }) => attendance !== null)
    .map(({ to, attendance }) => ({ date: to, value: attendance }));
  const describe = ({ date, value }) => t('coach.analytics.trendPoint', { value, date: formats.dayMonth(date) });
  return (
    <ChartCard title={t('coach.analytics.trend')} hint={t('coach.analytics.trendHint')}>
      <TrendGraph
        points={points}
        from={weeks[0].to}
        to={weeks[weeks.length - 1].to}
        scale="percent"
        label={points.map(describe).join(', ')}
        describe={describe}
        empty={t('coach.analytics.trendEmpty')}
      />
    </ChartCard>
  );
};

const AnalyticsScreen = ({ navigation }) => {
  const t = useWords();
  const { box } = useMe();
  const whose = useCoachView((view) => view.analytics);
  const weeks = useCoachView((view) => view.weeks);
  const query = useAnalytics(whose, weeks);
  const reviews = useWrittenReviews(whose);
  const readsAllRatings = box.role === 'admin' && whose === 'all';

  const renderFigures = (figures) =>
    figures.classes === 0 ? (
      <Empty icon="chart-box-outline" title={t('coach.analytics.empty')} hint={t('coach.analytics.emptyHint')} />
    ) : (
      <>
        <FigureTiles
          figures={[
            { value: formatPercent(figures.attendance), label: t('coach.analytics.attendance') },
            { value: formatPercent(figures.fill), label: t('coach.analytics.fill') },
            { value: figures.checkIns, label: t('coach.analytics.checkIns') },
          ]}
        />
        <Trend weeks={figures.weeks} />
        <FillGrid slots={figures.slots} />
        <RatingCard
          title={t(readsAllRatings ? 'coach.reviews.ratings' : 'coach.reviews.mine')}
          rating={figures.rating}
        />
      </>
    );

  return (
    <Page onRefresh={() => Promise.all([query.refetch(), reviews.refetch()])}>
      <Heading variant="title" title={t('common.tabs.Analytics')}>
        <Chips
          label={t('coach.analytics.period')}
          value={weeks}
          onChange={(chosen) => useCoachView.setState({ weeks: chosen })}
          options={PERIOD_WEEKS.map((value) => ({ value, title: t('coach.analytics.weeks', { count: value }) }))}
        />
      </Heading>
      <WhoseSegments value={whose} onChange={(analytics) => useCoachView.setState({ analytics })} />
      <Loaded query={query}>{renderFigures}</Loaded>
      {reviews.data?.length > 0 && (
        <Heading
          title={t('coach.reviews.latest')}
          link={{ title: t('coach.reviews.all'), onPress: () => navigation.navigate('Reviews') }}
        />
      )}
      {reviews.data?.slice(0, REVIEWS_SHOWN).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </Page>
  );
};

export default AnalyticsScreen;
