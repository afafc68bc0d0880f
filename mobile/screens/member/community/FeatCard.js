import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Row, Tap, useIsCrowded } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { personMenuOpener } from '../../../src/stores/personMenu';
import { formatSince } from '../../../src/utils/dateText';
import Caption from '../../common/feed/Caption';
import Feat from '../../common/feed/Feat';
import { FEATS } from '../../common/feed/feats';
import useFittedName from '../../common/people/useFittedName';
import CheerButton from './CheerButton';

/** One athlete's PR, podium or month. */
const FeatCard = ({ card }) => {
  const t = useWords();
  const isCrowded = useIsCrowded();
  const fittedName = useFittedName();
  const formats = useFormats();
  const navigation = useNavigation();
  const since = useNow((now) => formatSince(card.at, now, formats));
  const reader = { ...useMe(), formats };
  const { opens, ...feat } = FEATS[card.kind](card.payload, reader, card.athlete);
  const openMenu = personMenuOpener(card.athlete, reader.user, { cardId: card.id });
  const Athlete = openMenu ? Tap : View;
  const detail = `${t(`community.feed.kinds.${card.kind}`)} · ${since}`;
  return (
    <Card role="group" aria-label={`${card.athlete.name}, ${feat.title}`}>
      <Row gap={10}>
        <Athlete label={`${card.athlete.name}, ${detail}`} onPress={openMenu} style={styles.athlete}>
          {!isCrowded && <Avatar person={card.athlete} />}
          <Caption title={fittedName(card.athlete)} detail={detail} />
        </Athlete>
        <CheerButton card={card} />
      </Row>
      <Feat {...feat} onPress={opens && (() => navigation.navigate(...opens))} />
    </Card>
  );
};

const styles = StyleSheet.create({
  athlete: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 44 },
});

export default FeatCard;
