import { memo } from 'react';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';
import Avatar from './Avatar';

/** Each face shows one initial, because the next would cover a second. */
const Faces = ({ people }) => {
  const styles = useStyles();
  return (
    <Row gap={0}>
      {people.map((person, index) => (
        <Avatar key={index} person={person} size={28} initials={1} style={[styles.face, index > 0 && styles.tucked]} />
      ))}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  face: { borderWidth: 2, borderColor: colors.surface },
  tucked: { marginLeft: -8 },
}));

export default memo(Faces);
