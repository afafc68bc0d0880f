import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';
import Avatar from './Avatar';

const Faces = ({ people }) => {
  const styles = useStyles();
  return (
    <Row gap={0}>
      {people.map((person, index) => (
        <Avatar key={person?.id ?? index} person={person} size={28} style={[styles.face, index > 0 && styles.tucked]} />
      ))}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  face: { borderWidth: 2, borderColor: colors.surface },
  tucked: { marginLeft: -6 },
}));

export default Faces;
