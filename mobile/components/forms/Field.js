import Column from '../basics/Column';
import Text from '../basics/Text';

/** A label over a control, with its error or hint beneath. */
const Field = ({ label, hint, error, children }) => (
  <Column gap={5}>
    {label && (
      <Text variant="label" tone="inkSoft">
        {label}
      </Text>
    )}
    {children}
    {Boolean(error ?? hint) && (
      <Text role={error && 'alert'} variant="detail" tone={error ? 'danger' : 'inkFaint'}>
        {error ?? hint}
      </Text>
    )}
  </Column>
);

export default Field;
