import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Icon, Row, Tap, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { themedStyles, useTheme } from '../../../src/theme';
import { formatSince } from '../../../src/utils/dateText';
import Figure from '../results/Figure';
import CheerButton from './CheerButton';
import { FEATS } from './feats';

const Caption = ({ title, detail }) => (
  <Column grow>
    <Text variant="cardTitle" lines={2}>
      {title}
    </Text>
    <Text variant="detail" tone="inkSoft">
      {detail}
    </Text>
  </Column>
);

/** One athlete's PR, podium or month. */
const FeatCard = ({ card }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { tints } = useTheme();
  const navigation = useNavigation();
  const since = formatSince(card.at, useNow(), formats);
  const reader = { ...useMe(), formats };
  const { icon, tone, title, detail, figure, opens } = FEATS[card.kind](card.payload, reader, card.athlete);
  const Frame = opens ? Tap : Row;
  return (
    <Card role="group" aria-label={`${card.athlete.name}, ${title}`}>
      <Row gap={10}>
        <Avatar person={card.athlete} />
        <Caption title={card.athlete.name} detail={`${t(`community.feed.kinds.${card.kind}`)} · ${since}`} />
        <CheerButton card={card} />
      </Row>
      <Frame
        onPress={opens && (() => navigation.navigate(...opens))}
        style={[styles.feat, { backgroundColor: tints[tone].soft }]}
      >
        <Icon name={icon} tone={tone} size={28} />
        <Caption title={title} detail={detail} />
        <Figure text={figure} size={32} />
      </Frame>
    </Card>
  );
};

const useStyles = themedStyles(({ radii }) => ({
  feat: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, borderRadius: radii.tile },
}));

export default FeatCard;
