import { dateIn } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Column, Heading, Panel, PanelRow, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatRx, formatScore } from '../../../src/utils/scoreText';
import BandPill from '../../common/results/BandPill';
import ResultDetails from '../../common/results/ResultDetails';
import { countInView } from '../../common/countInView';

const HEIGHTS = { rest: 512, chart: 146, row: 61 };

const RecentResults = ({ results, isUnderChart }) => {
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const { user, box } = useMe();
  const heights = results.map(() => HEIGHTS.row);
  return (
    <>
      <Heading title={t('coach.athlete.results')} />
      <Panel screenful={countInView(heights, HEIGHTS.rest + (isUnderChart ? HEIGHTS.chart : 0))}>
        {results.length === 0 && (
          <PanelRow
            icon="podium-gold"
            tone="inkSoft"
            title={t('coach.scores.none')}
            detail={t('coach.athlete.noResultsHint')}
          />
        )}
        {results.map(({ sessionId, workoutId, start, workoutTitle, score, band }) => (
          <PanelRow
            key={sessionId + workoutId}
            title={workoutTitle}
            detail={
              <ResultDetails
                result={score}
                lead={`${formats.shortDay(dateIn(start, box.timeZone))} · ${formatRx(score)}`}
              />
            }
            chevron={false}
            onPress={() => navigation.navigate('Roster', { sessionId, workoutId })}
          >
            <Column style={styles.score}>
              <Text variant="figure" size={22}>
                {formatScore(score, user.weightUnit)}
              </Text>
              <BandPill band={band} />
            </Column>
          </PanelRow>
        ))}
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });

export default RecentResults;
