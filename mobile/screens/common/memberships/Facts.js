import { StyleSheet } from 'react-native';
import { Panel, Row, Text } from '../../../components';

/** A panel of `facts` ({label, value}), whose values are text or a node. */
const Facts = ({ facts }) => (
  <Panel>
    {facts.map(({ label, value }) => (
      <Row key={label} accessible style={styles.fact}>
        <Text tone="inkSoft" style={styles.label}>
          {label}
        </Text>
        {typeof value === 'string' ? (
          <Text variant="cardTitle" style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Row>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  fact: { minHeight: 46, paddingHorizontal: 14, paddingVertical: 6 },
  label: { flexGrow: 1, flexShrink: 0 },
  value: { flexShrink: 1, textAlign: 'right' },
});

export default Facts;
