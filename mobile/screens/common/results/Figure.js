import { Text } from '../../../components';

/** A score or other figure, whose words are set smaller than its numbers. */
const Figure = ({ text, size = 26, tone, ...rest }) => (
  <Text variant="figure" size={size} tone={tone} {...rest}>
    {text.split(/([^\d\s:.,+]\D*)/).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Text key={index} variant="figure" size={Math.round(size * 0.62)} tone={tone}>
          {part}
        </Text>
      ),
    )}
  </Text>
);

export default Figure;
