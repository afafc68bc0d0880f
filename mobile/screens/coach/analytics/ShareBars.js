import { percentOf } from '@kettlehour/rules/coaching/analytics';
import { StyleSheet } from 'react-native';
import { Column, Meter, Row, Text } from '../../../components';
import { formatPercent } from '../coachText';

/** How `total` divides into `parts` ({title, count, tone}). */
const ShareBars = ({ parts, total }) =>
  parts.map(({ title, count, tone }) => (
    <Column key={title} accessible role="group" aria-label={`${title}: ${count}`} gap={3}>
      <Row>
        <Text variant="label" grow maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="meta" tone="inkFaint">
          {formatPercent(percentOf(count, total))}
        </Text>
        <Text variant="figure" size={20} style={styles.count}>
          {count}
        </Text>
      </Row>
      <Meter share={count / total} tone={tone} />
    </Column>
  ));

const styles = StyleSheet.create({ count: { minWidth: 18, textAlign: 'right' } });

export default ShareBars;
