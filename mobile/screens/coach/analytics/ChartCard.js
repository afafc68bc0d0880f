import { Card, Column, Text } from '../../../components';

const ChartCard = ({ title, hint, children }) => (
  <Card>
    <Column gap={1}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {hint && (
        <Text variant="meta" tone="inkFaint">
          {hint}
        </Text>
      )}
    </Column>
    {children}
  </Card>
);

export default ChartCard;
