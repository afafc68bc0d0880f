import { View } from 'react-native';
import { Column, Icon, Row } from '../../../../components';
import { themedStyles, useTheme } from '../../../../src/theme';
import { Headline, Label, Sentence } from './lettering';

const Line = ({ compact, children }) => {
  const styles = useStyles();
  return (
    <Row gap={14} style={[styles.line, compact && styles.compactLine]}>
      {children}
    </Row>
  );
};

const Podium = ({ places, compact }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.sheet}>
      {places.map(({ name, score, division, place, medal }) => (
        <Line key={place} compact={compact}>
          <View style={[styles.medal, !compact && styles.roomy, { backgroundColor: colors[medal] }]}>
            <Headline size={32}>{place}</Headline>
          </View>
          <Column grow>
            <Headline keepCase size={compact ? 34 : 42} width={204} height={compact ? 54 : 96}>
              {name}
            </Headline>
            {division && <Label size={13}>{division}</Label>}
          </Column>
          <Headline
            keepCase
            size={(place === 1 ? 104 : 64) * (compact ? 0.75 : 1)}
            width={176}
            tone={place === 1 ? 'brand' : 'ink'}
          >
            {score}
          </Headline>
        </Line>
      ))}
    </View>
  );
};

const Feat = ({ name, figure, figureLabel, facts, note, crowned, compact }) => (
  <Column gap={14}>
    <Row gap={10}>
      {crowned && <Icon name="crown" size={48} tone="gold" />}
      <Headline keepCase size={(compact ? 38 : 48) * (crowned ? 1.5 : 1)} width={400} height={compact ? 56 : 72}>
        {name}
      </Headline>
    </Row>
    <View style={useStyles().sheet}>
      <Line compact={compact}>
        <Label>{figureLabel}</Label>
        <Headline keepCase size={compact ? 72 : 136} width={280} tone="brand">
          {figure}
        </Headline>
      </Line>
      {facts.map(({ label, value }) => (
        <Line key={label} compact={compact}>
          <Label>{label}</Label>
          <Headline keepCase size={compact ? 28 : 44} width={320}>
            {value}
          </Headline>
        </Line>
      ))}
    </View>
    {Boolean(note) && !compact && <Sentence>{note}</Sentence>}
  </Column>
);

const Print = ({ children }) => {
  const styles = useStyles();
  return (
    <View style={styles.print}>
      <View style={styles.picture}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  sheet: { borderBottomWidth: 2.5, borderColor: colors.ink },
  line: { justifyContent: 'space-between', paddingVertical: 15, borderTopWidth: 2.5, borderColor: colors.ink },
  compactLine: { paddingVertical: 7 },
  medal: { width: 52, height: 52, borderRadius: 26, alignItems: 'center', justifyContent: 'center' },
  roomy: { marginVertical: 28 },
  print: {
    flex: 1,
    marginTop: 14,
    marginBottom: 22,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
  },
  picture: { flex: 1, overflow: 'hidden' },
}));

/** A ruled score sheet on paper, with the photo as a print. */
export const chalk = { Podium, Feat, Print };
