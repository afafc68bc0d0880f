import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionButton, Avatar, Card, PanelRow, Row, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useDismissFlag, useRemoveFlagged } from '../../../src/hooks/moderation';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatSince } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import Feat from '../../common/feed/Feat';
import { FEATS } from '../../common/feed/feats';

const FlagCard = ({ flag }) => {
  const { kind, person, card, count, notes, isCurrent } = flag;
  const t = useWords('moderation');
  const { navigate } = useNavigation();
  const formats = useFormats();
  const reader = { ...useMe(), formats };
  const since = formatSince(flag.createdAt, useNow(), formats);
  const dismissal = useDismissFlag(flag);
  const removal = useRemoveFlagged(flag);
  const what = t(`flags.kinds.${kind}`);

  return (
    <Card role="group" aria-label={`${person.name}, ${what}`}>
      <PanelRow
        picture={<Avatar person={person} size={44} />}
        title={person.name}
        detail={joinWithDots(what, count > 1 && t('flags.count', { count }), since)}
        onPress={() => navigate('AdminPerson', { userId: person.id })}
        style={styles.head}
      />
      {kind === 'photo' && <Avatar person={person} size={180} style={styles.photo} />}
      {card && <Feat {...FEATS[card.kind](card.payload, reader, person)} />}
      {notes.map((note, index) => (
        <Text key={index}>{t('flags.note', { note })}</Text>
      ))}
      {isCurrent && kind === 'name' && (
        <Text variant="detail" tone="inkSoft">
          {t('flags.theirName')}
        </Text>
      )}
      {!isCurrent && (
        <Text variant="label" tone="positive">
          {t(`flags.changed.${kind}`)}
        </Text>
      )}
      <Row>
        <ActionButton
          small
          grow
          kind="plain"
          title={t('dismiss.action')}
          busy={dismissal.busy}
          disabled={removal.busy}
          onPress={dismissal.ask}
        />
        {isCurrent && kind !== 'name' && (
          <ActionButton
            small
            grow
            kind="danger"
            title={t(`remove.${kind}.action`)}
            busy={removal.busy}
            disabled={dismissal.busy}
            onPress={removal.ask}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  head: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
  photo: { alignSelf: 'center' },
});

export default FlagCard;
