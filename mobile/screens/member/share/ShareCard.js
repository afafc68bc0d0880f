import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Mark, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { ThemeContext } from '../../../src/theme';
import { cardThemes } from '../../../src/theme/shareCards';
import { deepMemo } from '../../../src/utils/deepMemo';
import { CARD_MARGIN, CARD_SIZE } from './cardSize';
import { DESIGNS } from './designs';
import { Headline, Label, Sentence } from './designs/lettering';
import PhotoShade from './PhotoShade';

const LONG_BOX_NAME = 32;

/** `photo` is an image that fills its parent. With one, the words draw back to the top and bottom. */
const ShareCard = ({ ref, design, content, photo }) => {
  'use memo';
  const t = useWords();
  const [opening, setOpening] = useState({ y: 0, height: 0 });
  const { Ground, Print, Podium, Feat, centered } = DESIGNS[design];
  const { boxName, title, when, places, feat } = content;
  const theme = cardThemes[design];
  const compact = Boolean(photo);

  return (
    <ThemeContext value={theme}>
      <View ref={ref} collapsable={false} style={[styles.card, { backgroundColor: theme.colors.canvas }]}>
        {Ground && <Ground {...CARD_SIZE} />}
        {!Print && photo}
        {!Print && photo && <PhotoShade opening={opening} />}
        <View style={styles.words}>
          <Column gap={4}>
            <Label size={boxName.length > LONG_BOX_NAME ? 13 : 17} tone="ink" center={centered}>
              {boxName}
            </Label>
            <Headline size={compact ? 76 : 116} height={compact ? 84 : 126} center={centered}>
              {title}
            </Headline>
          </Column>
          <View style={styles.grow} onLayout={({ nativeEvent }) => setOpening(nativeEvent.layout)}>
            {Print && photo && <Print>{photo}</Print>}
          </View>
          {places ? <Podium compact={compact} places={places} /> : <Feat compact={compact} {...feat} />}
          {!photo && <View style={styles.grow} />}
          <Row style={styles.signature}>
            <Mark size={38} tone={theme.dark ? 'ink' : 'brand'} handsTone="canvas" />
            <Sentence font="bold" tone="ink" style={styles.grow}>
              {t('common.appName')}
            </Sentence>
            <Sentence font="semibold" tone="ink">
              {when}
            </Sentence>
          </Row>
        </View>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, overflow: 'hidden' },
  // Stories lay their own controls over the top and bottom edges.
  words: { flex: 1, paddingHorizontal: CARD_MARGIN, paddingTop: 64, paddingBottom: 48 },
  grow: { flex: 1 },
  signature: { marginTop: 24 },
});

export default deepMemo(ShareCard);
