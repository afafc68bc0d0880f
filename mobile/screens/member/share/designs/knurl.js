import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Icon, Row } from '../../../../components';
import { themedStyles, useTheme } from '../../../../src/theme';
import { CARD_MARGIN } from '../cardSize';
import { Headline, Label, Sentence } from './lettering';

const GROOVE_GAP = 18;
const PLATE_HEIGHTS = [1, 0.8, 0.6];

const Ground = ({ width, height }) => {
  const { colors } = useTheme();
  const grooves = Array.from({ length: Math.ceil((width + height) / GROOVE_GAP) }, (_, index) => {
    const x = index * GROOVE_GAP;
    return `M${x} 0l${-height} ${height}M${width - x} 0l${height} ${height}`;
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={grooves.join('')} stroke={colors.line} strokeWidth={1.5} />
      </Svg>
    </View>
  );
};

/** The end of a barbell: the better the place, the more plates. */
const Sleeve = ({ place, medal, height }) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[medal];
  return (
    <Row gap={3} style={styles.sleeve}>
      <View style={[styles.bar, { top: height / 2 - 7 }]} />
      {PLATE_HEIGHTS.slice(0, 4 - place).map((share, index) => (
        <View key={share} style={[styles.plate, { backgroundColor, height: height * share, width: index ? 15 : 38 }]}>
          {index === 0 && (
            <Headline size={44} tone="canvas">
              {place}
            </Headline>
          )}
        </View>
      ))}
    </Row>
  );
};

const Podium = ({ places, compact }) => (
  <Column gap={compact ? 14 : 34}>
    {places.map(({ name, score, division, place, medal }) => {
      const scoreSize = (place === 1 ? 136 : 92) * (compact ? 0.5 : 1);
      return (
        <Row key={place} gap={20}>
          <Sleeve place={place} medal={medal} height={scoreSize + 36} />
          <Column>
            <Headline size={compact ? 28 : 36} width={336} height={compact ? 46 : 60}>
              {name}
            </Headline>
            <Row gap={12}>
              <Headline size={scoreSize} width={division ? 250 : 336} tone={place === 1 ? 'brand' : 'ink'}>
                {score}
              </Headline>
              {division && <Label size={14}>{division}</Label>}
            </Row>
          </Column>
        </Row>
      );
    })}
  </Column>
);

const Feat = ({ name, figure, figureLabel, facts, note, crowned, compact }) => {
  const styles = useStyles();
  return (
    <Column gap={compact ? 12 : 18}>
      {crowned && !compact && <Icon name="crown" size={88} tone="gold" />}
      <Column>
        <Headline size={(compact ? 40 : 56) * (crowned ? 2 : 1)} height={compact ? 66 : 124}>
          {name}
        </Headline>
        <Row gap={14}>
          <Headline
            size={(compact ? 140 : 250) * (crowned ? 0.7 : 1)}
            width={crowned ? 340 : undefined}
            tone={crowned ? 'gold' : 'brand'}
          >
            {figure}
          </Headline>
          {crowned && <Label size={20}>{figureLabel}</Label>}
        </Row>
      </Column>
      <Row wrap>
        {facts.map(({ label, phrase }) => (
          <View key={label} style={styles.tag}>
            <Headline size={26}>{phrase}</Headline>
          </View>
        ))}
      </Row>
      {Boolean(note) && <Sentence>{note}</Sentence>}
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  sleeve: { width: 104, paddingLeft: 12 },
  bar: {
    position: 'absolute',
    left: -CARD_MARGIN,
    right: 0,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.phaseLeadIn,
  },
  plate: { alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  tag: { paddingHorizontal: 10, paddingVertical: 7, borderWidth: 2.5, borderColor: colors.ink },
}));

/** A black poster on a barbell's grip: loaded sleeves, or one huge score. */
export const knurl = { Ground, Podium, Feat };
