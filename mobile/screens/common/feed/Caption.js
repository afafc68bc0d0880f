import { Column, Text } from '../../../components';

const Caption = ({ title, detail }) => (
  <Column grow>
    <Text variant="cardTitle" lines={2}>
      {title}
    </Text>
    <Text variant="detail" tone="inkSoft">
      {detail}
    </Text>
  </Column>
);

export default Caption;
