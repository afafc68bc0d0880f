import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, PanelRow, Row, Text } from '../../../components';
import { useLeaderboard } from '../../../src/hooks/results';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatRx, formatScore, formatRank } from '../../../src/utils/scoreText';
import BandPill from '../../common/results/BandPill';
import SyncPill from '../../common/SyncPill';
import ResultPrompt from './ResultPrompt';
import Figure from './Figure';

const MyResult = ({ session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, board, unsynced } = useLeaderboard(session.id, session);
  const mine = board?.mine;
  if (query.isLoading) return null;
  return (
    <>
      <ResultPrompt session={session} mine={mine} unsynced={unsynced} />
      {mine && (
        <Panel>
          <PanelRow
            label={`${t('results.card.edit')}, ${formatScore(mine)}`}
            title={t('results.card.mine')}
            detail={
              <Row wrap gap={6}>
                {unsynced?.state === 'waiting' ? <SyncPill entry={unsynced} /> : <BandPill band={mine.band} />}
                <Text variant="meta" tone="inkSoft">
                  {joinWithDots(formatRx(mine), formatRank(mine.rank, board.items.length))}
                </Text>
              </Row>
            }
            onPress={() => navigation.navigate('ResultEntry', { sessionId: session.id })}
          >
            <Figure text={formatScore(mine)} />
          </PanelRow>
        </Panel>
      )}
    </>
  );
};

const ClassResultCard = ({ session }) => (session.workout && session.myBooking ? <MyResult session={session} /> : null);

export default ClassResultCard;
