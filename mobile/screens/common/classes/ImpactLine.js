import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Text } from '../../../components';

/** What a change would do to the classes of one time. */
const ImpactLine = ({ icon, tone, when, outcome, dates }) => (
  <Row gap={12} style={styles.line}>
    <IconTile icon={icon} tone={tone} />
    <Column grow gap={2}>
      <Text variant="cardTitle">{when}</Text>
      <Text variant="label" tone={tone}>
        {outcome}
      </Text>
      {dates && (
        <Text variant="detail" tone="inkSoft">
          {dates}
        </Text>
      )}
    </Column>
  </Row>
);

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });

export default ImpactLine;
