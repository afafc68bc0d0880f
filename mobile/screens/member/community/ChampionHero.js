import { Column, HeroCard, Row, Text, useIsCrowded } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import { championTitle } from '../../common/feed/feats';
import useFittedName from '../../common/people/useFittedName';
import ChampionFace from './ChampionFace';
import ShareChampion from './ShareChampion';

const ChampionHero = ({ champion }) => {
  const t = useWords();
  const isCrowded = useIsCrowded();
  const fittedName = useFittedName(isCrowded ? 0.5 : 0.27);
  const styles = useStyles();
  return (
    <HeroCard>
      <Row gap={14}>
        {!isCrowded && <ChampionFace person={champion.athlete} size={60} style={styles.face} />}
        <Column grow>
          <Text variant="caps" tone="onHeroSoft">
            {championTitle(champion.month)}
          </Text>
          <Text variant="title" size={24} tone="onHero" lines={2}>
            {fittedName(champion.athlete)}
          </Text>
          <Text variant="detail" tone="onHeroSoft">
            {t('community.month.points', { count: champion.points })}
          </Text>
        </Column>
        <ShareChampion champion={champion} label={t('community.month.share')} tone="onHero" style={styles.share} />
      </Row>
    </HeroCard>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  face: { borderWidth: 3, borderColor: colors.gold },
  share: { marginHorizontal: -8 },
}));

export default ChampionHero;
