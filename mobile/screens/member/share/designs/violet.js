import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Avatar, Column, Icon, Row } from '../../../../components';
import { useServices } from '../../../../src/services/ServicesContext';
import { themedStyles, useTheme } from '../../../../src/theme';
import { Headline, Label, Sentence } from './lettering';

const DIAL = 380;
const STEP_WIDTH = 148;
const STEP_HEIGHTS = { full: [230, 170, 125], compact: [104, 80, 62] };
const LEFT_TO_RIGHT = [2, 1, 3];

const ticks = (count, length) =>
  Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const at = (radius) => `${DIAL / 2 + radius * Math.sin(angle)} ${DIAL / 2 - radius * Math.cos(angle)}`;
    return `M${at(DIAL / 2 - 3)}L${at(DIAL / 2 - 3 - length)}`;
  }).join('');

const Ground = () => {
  const { Gradient } = useServices().views;
  const { colors } = useTheme();
  return <Gradient colors={[colors.hero, colors.heroDeep, colors.highlight]} />;
};

const Medallist = ({ athlete, icon, medal, size }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap={2} style={styles.centered}>
      <Icon name={icon} size={size * 0.56} tone={medal} />
      <View style={[styles.ring, { borderColor: colors[medal] }]}>
        <Avatar person={athlete} size={size} />
      </View>
    </Column>
  );
};

const Step = ({ athlete, name, score, division, place, medal, compact }) => {
  const styles = useStyles();
  const faceSize = (place === 1 ? 96 : 78) - (compact ? 30 : 0);
  return (
    <Column gap={6} style={styles.centered}>
      <Medallist athlete={athlete} icon="trophy" medal={medal} size={faceSize} />
      <Headline center keepCase size={27} width={STEP_WIDTH - 4} height={66}>
        {name}
      </Headline>
      <Headline keepCase size={compact ? 38 : 46} width={STEP_WIDTH - 4}>
        {score}
      </Headline>
      <View style={[styles.step, { height: STEP_HEIGHTS[compact ? 'compact' : 'full'][place - 1] }]}>
        <Headline size={compact ? 32 : 72}>{place}</Headline>
        {division && <Label size={13}>{division}</Label>}
      </View>
    </Column>
  );
};

const Podium = ({ places, compact }) => (
  <Row style={useStyles().podium}>
    {LEFT_TO_RIGHT.flatMap((step) => places.filter(({ place }) => place === step)).map((line) => (
      <Step key={line.place} compact={compact} {...line} />
    ))}
  </Row>
);

const Dial = ({ tone, children }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.dial}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={DIAL} height={DIAL} strokeLinecap="round">
          <Circle cx={DIAL / 2} cy={DIAL / 2} r={DIAL / 2 - 32} fill={colors.heroGlass} />
          <Path d={ticks(60, 9)} stroke={colors[tone]} strokeOpacity={0.5} strokeWidth={2.5} />
          <Path d={ticks(12, 16)} stroke={colors[tone]} strokeWidth={5} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const Feat = ({ athlete, name, figure, figureLabel, facts, note, crowned, compact }) => {
  const styles = useStyles();
  const score = (
    <View style={styles.centered}>
      {crowned && <Medallist athlete={athlete} icon="crown" medal="gold" size={compact ? 56 : 96} />}
      <Headline keepCase size={(compact ? 104 : 140) / (crowned ? 2 : 1)} width={compact ? undefined : 270}>
        {figure}
      </Headline>
      <Label>{figureLabel}</Label>
    </View>
  );
  return (
    <Column gap={compact ? 14 : 20} style={styles.centered}>
      {compact ? score : <Dial tone={crowned ? 'gold' : 'ink'}>{score}</Dial>}
      <Row gap={12}>
        {!crowned && (
          <View style={styles.ring}>
            <Avatar person={athlete} size={44} />
          </View>
        )}
        <Headline keepCase center={crowned} size={crowned ? 72 : 42} width={390} height={crowned ? 84 : 60}>
          {name}
        </Headline>
      </Row>
      <Row>
        {facts.map(({ label, phrase }) => (
          <View key={label} style={styles.pill}>
            <Headline keepCase size={25}>
              {phrase}
            </Headline>
          </View>
        ))}
      </Row>
      {Boolean(note) && !compact && <Sentence center>{note}</Sentence>}
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  centered: { alignItems: 'center' },
  podium: { alignItems: 'flex-end', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 3, borderRadius: 60, borderColor: colors.ink },
  step: {
    width: STEP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: colors.heroGlass,
  },
  dial: { width: DIAL, height: DIAL, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: 22, backgroundColor: colors.heroGlass },
}));

/** Centred and round: podium steps, or the score on a clock's face. */
export const violet = { Ground, Podium, Feat, centered: true };
