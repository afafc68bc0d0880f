import { useNavigation } from '@react-navigation/native';
import { Panel, PanelRow, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatRank, formatRx, formatScore } from '../../../src/utils/scoreText';
import { partParams } from '../../common/classes/partParams';
import BandPill from '../../common/results/BandPill';
import SyncPill from '../../common/SyncPill';
import Figure from '../../common/results/Figure';

/** My row of a `board`, which opens to be edited. */
const MyResult = ({ session, board: { mine, items }, unsynced }) => {
  const t = useWords();
  const navigation = useNavigation();
  const score = formatScore(mine);
  return (
    <Panel>
      <PanelRow
        label={`${t('results.card.edit')}, ${score}`}
        title={t('results.card.mine')}
        detail={
          <Row wrap gap={6}>
            {unsynced?.state === 'waiting' ? <SyncPill entry={unsynced} /> : <BandPill band={mine.band} />}
            <Text variant="meta" tone="inkSoft">
              {joinWithDots(formatRx(mine), formatRank(mine.rank, items.length))}
            </Text>
          </Row>
        }
        onPress={() => navigation.navigate('ResultEntry', partParams(session))}
      >
        <Figure text={score} />
      </PanelRow>
    </Panel>
  );
};

export default MyResult;
