import { MAX_FIGURE_LENGTH } from '@kettlehour/rules/inputs/coaching';
import { draftTime, figuresOf, shownTime, typedValues } from '@kettlehour/rules/scoreEntry';
import { formatScore, isVoid } from '@kettlehour/rules/scores';
import { Fragment } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { useRendererProps } from '../../../src/services/ServicesContext';
import { themedStyles, useTheme } from '../../../src/theme';

const WITH_DECIMALS = ['scoreSec', 'load'];

const tagOf = (t, { capped, rx }, score) => {
  if (score && isVoid(score)) return formatScore(score);
  if (capped) return t(rx ? 'results.fields.capped' : 'coach.scores.cappedScaled');
  return rx ? undefined : t('results.score.scaled');
};

/** An athlete's result, typed in their row. */
const ScoreBox = ({ line, workout, isActive, isTyping, deskRef }) => {
  const t = useWords();
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const rendererProps = useRendererProps('inputThatKeepsFocus');
  const { row, score, problem } = line;
  const scoring = () => deskRef.current.scoring;
  const isWrong = Boolean(problem) && !isTyping;
  const isPosted = Boolean(row.result) && !score && !problem;
  // At rest it shows what was understood, so "05:07" reads 5:07.
  const understood = !isActive && !problem && (score ?? row.result);
  const values = understood ? typedValues(understood) : line.values;
  const figures = figuresOf(workout, values);
  const isLift = figures.includes('load');
  const showsUnit = isLift && values.load !== '';
  const tag = tagOf(t, values, understood);

  // Keyed by place: choosing Capped changes the figure, and the keyboard must stay.
  const renderFigure = (figure, place) => (
    <Fragment key={place}>
      {place > 0 && (
        <Text variant="label" tone="inkFaint">
          +
        </Text>
      )}
      <TextInput
        ref={(input) => scoring().register(line, place, input)}
        aria-label={t(`coach.scores.${figure}`, { name: row.athlete.name })}
        aria-invalid={isWrong}
        value={figure === 'scoreSec' ? shownTime(values.scoreSec) : values[figure]}
        placeholder={t(`coach.scores.blank.${figure}`, { unit: line.values.unit })}
        placeholderTextColor={colors.inkFaint}
        keyboardType={WITH_DECIMALS.includes(figure) ? 'decimal-pad' : 'number-pad'}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_FIGURE_LENGTH}
        maxFontSizeMultiplier={1.15}
        enterKeyHint="next"
        submitBehavior="submit"
        {...rendererProps}
        onFocus={() => scoring().activate(line, place)}
        onChangeText={(text) => scoring().edit(line, { [figure]: figure === 'scoreSec' ? draftTime(text) : text })}
        onSubmitEditing={() => (figures[place + 1] ? scoring().focus(line, place + 1) : scoring().advance())}
        style={[styles.input, values[figure] === '' && styles.blank, showsUnit && styles.beforeUnit]}
      />
    </Fragment>
  );

  return (
    <Row
      gap={0}
      style={[
        styles.box,
        (isLift || figures.length > 1) && styles.wide,
        isPosted && styles.posted,
        isActive && styles.active,
        isWrong && styles.invalid,
      ]}
    >
      {figures.map(renderFigure)}
      {showsUnit && (
        <Text variant="pill" tone="inkSoft" maxFontSizeMultiplier={1.15} style={styles.unit}>
          {values.unit}
        </Text>
      )}
      {tag && (
        <View style={styles.tagLine}>
          <Text variant="pill" size={10} tone="inkSoft" maxFontSizeMultiplier={1.15} style={styles.tag}>
            {tag}
          </Text>
        </View>
      )}
      {isPosted && row.waiting.length === 0 && (
        <View accessible role="img" aria-label={t('coach.scores.isPosted')} style={styles.tick}>
          <Icon name="check-circle" size={15} tone="positive" />
        </View>
      )}
    </Row>
  );
};

const useStyles = themedStyles(({ colors, tints, fonts, radii }) => ({
  box: {
    width: 72,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
    backgroundColor: colors.field,
  },
  wide: { width: 84, paddingHorizontal: 3 },
  posted: { borderColor: tints.positive.edge, backgroundColor: tints.positive.wash },
  invalid: { borderColor: colors.danger },
  active: { borderColor: colors.brand },
  input: {
    flex: 1,
    minWidth: 0,
    height: 44,
    padding: 0,
    fontFamily: fonts.figure,
    fontSize: 22,
    textAlign: 'center',
    color: colors.ink,
  },
  blank: { fontFamily: fonts.regular, fontSize: 11.5 },
  beforeUnit: { paddingRight: 18 },
  unit: { position: 'absolute', right: 7, bottom: 11, pointerEvents: 'none' },
  tagLine: { position: 'absolute', left: -8, right: -8, bottom: -7, alignItems: 'center', pointerEvents: 'none' },
  tag: { paddingHorizontal: 4, borderRadius: 6, overflow: 'hidden', backgroundColor: colors.surface },
  tick: { position: 'absolute', top: -6, right: -6, borderRadius: 8, backgroundColor: colors.surface },
}));

export default ScoreBox;
