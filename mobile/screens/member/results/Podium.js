import { View } from 'react-native';
import { Avatar, Column, HeroCard, Icon, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { themedStyles, useTheme } from '../../../src/theme';
import { formatPlace, formatRx, formatScore, medalTone } from '../../../src/utils/scoreText';
import useFittedName from '../../common/people/useFittedName';
import Figure from '../../common/results/Figure';

const STEPS = [
  { place: 2, height: 112, face: 56 },
  { place: 1, height: 148, face: 72 },
  { place: 3, height: 88, face: 56 },
];

// The first name over the rest, so that a narrow step breaks no word.
const nameLines = (name) => name.split(/ (.+)/, 2);

const Step = ({ place, height, face, row }) => {
  const t = useWords();
  const fittedName = useFittedName(0.27);
  const styles = useStyles();
  const medal = useTheme().colors[medalTone(place)];
  const { weightUnit } = useMe().user;
  const who = row ? `${row.athlete.name}, ${formatScore(row, weightUnit)}` : t('results.board.openStep');
  return (
    <Column grow gap={2} accessible role="group" aria-label={`${formatPlace(place)}, ${who}`} style={styles.step}>
      {row ? (
        <>
          <Avatar person={row.athlete} size={face} style={[styles.face, { borderColor: medal }]} />
          {nameLines(fittedName(row.athlete)).map((line, index) => (
            <Text
              key={index}
              variant="action"
              tone="onHero"
              center
              lines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.name}
            >
              {line}
            </Text>
          ))}
          <Figure text={formatScore(row, weightUnit)} tone="onHero" center />
          <Text variant="meta" tone="onHeroSoft" maxFontSizeMultiplier={1.15}>
            {formatRx(row)}
          </Text>
        </>
      ) : (
        <Text variant="label" tone="onHeroSoft">
          {who}
        </Text>
      )}
      <View style={[styles.block, { minHeight: height, borderColor: medal }]}>
        <Icon name={row ? 'trophy' : 'trophy-outline'} tone={medalTone(place)} size={face * 0.62} />
        <Text variant="figure" size={22} tone="onHero">
          {formatPlace(place)}
        </Text>
      </View>
    </Column>
  );
};

const Podium = ({ title, detail, rows }) => {
  const styles = useStyles();
  return (
    <HeroCard style={styles.card}>
      <Text variant="caps" tone="onHeroSoft" center>
        {detail}
      </Text>
      <Text variant="title" tone="onHero" center>
        {title}
      </Text>
      <View style={styles.steps}>
        {STEPS.map((step) => (
          <Step key={step.place} {...step} row={rows.find(({ place }) => place === step.place)} />
        ))}
      </View>
    </HeroCard>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 2, paddingTop: 20, paddingBottom: 0 },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginTop: 16 },
  step: { alignItems: 'center' },
  face: { marginBottom: 4, borderWidth: 3 },
  name: { alignSelf: 'stretch', fontSize: 13 },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: 4,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.phaseShade,
  },
}));

export default Podium;
