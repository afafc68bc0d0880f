import { useNavigation } from '@react-navigation/native';
import { Faces, Panel, PanelRow, Text, useIsNarrow } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatSince } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { firstNameOf } from '../../../src/utils/personText';

const CheckInCard = ({ card }) => {
  const formats = useFormats();
  const { sessionId, type, start, coach, count, faces } = card.payload;
  const t = useWords();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const title = `${formats.timeIn(start, useMe().box.timeZone)} ${type}`;
  const since = useNow((now) => formatSince(card.at, now, formats));
  return (
    <Panel>
      <PanelRow
        picture={<Faces people={faces} />}
        title={t('community.feed.checkedIn', { count })}
        detail={joinWithDots(t('community.feed.classWith', { title, coach: firstNameOf(coach) }), isNarrow && since)}
        onPress={() => navigation.navigate('ClassDetail', { sessionId })}
        chevron={false}
      >
        {!isNarrow && (
          <Text variant="meta" tone="inkFaint">
            {since}
          </Text>
        )}
      </PanelRow>
    </Panel>
  );
};

export default CheckInCard;
