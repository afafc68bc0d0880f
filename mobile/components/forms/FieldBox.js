import { themedStyles } from '../../src/theme';
import Icon from '../basics/Icon';
import Row from '../basics/Row';

const FieldBox = ({ icon, focused, invalid, style, children }) => {
  const styles = useStyles();
  return (
    <Row style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon && <Icon name={icon} tone="inkFaint" />}
      {children}
    </Row>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 13,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.highlight },
  invalid: { borderColor: colors.danger },
}));

export default FieldBox;
