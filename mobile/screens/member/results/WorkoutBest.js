import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../../components';
import { useMyBest } from '../../../src/hooks/results';
import { formatRx, formatScore } from '../../../src/utils/scoreText';

const WorkoutBest = ({ session }) => {
  const { t } = useTranslation();
  const best = useMyBest(session.workoutId).data?.best;
  if (!best) return null;
  return (
    <Row gap={4}>
      <Icon name="medal-outline" size={16} tone="highlight" />
      <Text variant="label" tone="highlight" grow>
        {t('results.best', { score: formatScore(best), standard: formatRx(best) })}
      </Text>
    </Row>
  );
};

export default WorkoutBest;
