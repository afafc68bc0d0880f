import { Avatar, PanelRow, PanelSlice, useIsCrowded } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { personMenuOpener } from '../../../src/stores/personMenu';
import { themedStyles } from '../../../src/theme';
import { formatPlace } from '../../../src/utils/scoreText';
import useFittedName from '../../common/people/useFittedName';
import RankMark from './RankMark';

/** One athlete in a ranking of `count`. `spoken` lists what a screen reader says after their place and name. */
const RankRow = ({ row: { rank, place, athlete }, count, boxId, spoken, detail, children }) => {
  const t = useWords();
  const styles = useStyles();
  const fittedName = useFittedName(useIsCrowded() ? 0.39 : 0.33);
  const { user } = useMe();
  const isMine = athlete.id === user.id;
  const name = isMine ? t('common.you') : athlete.name;
  return (
    <PanelSlice first={rank === 1} last={rank === count}>
      <PanelRow
        accessible
        role={isMine ? 'group' : 'button'}
        aria-label={[formatPlace(rank), name, ...spoken].filter(Boolean).join(', ')}
        lead={<RankMark rank={rank} place={place} />}
        picture={<Avatar person={athlete} size={38} />}
        title={isMine ? name : fittedName(athlete)}
        detail={detail}
        chevron={false}
        onPress={personMenuOpener(athlete, user, { boxId })}
        style={isMine && styles.mine}
      >
        {children}
      </PanelRow>
    </PanelSlice>
  );
};

const useStyles = themedStyles(({ colors, tints }) => ({
  mine: { paddingLeft: 11, borderLeftWidth: 3, borderColor: colors.highlight, backgroundColor: tints.highlight.wash },
}));

export default RankRow;
