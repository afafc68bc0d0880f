import { themedStyles } from '../../src/theme';
import Icon from '../basics/Icon';
import Row from '../basics/Row';
import Text from '../basics/Text';

const ChipFace = ({ title, icon, endIcon, selected, ...rest }) => {
  const styles = useStyles();
  const tone = selected ? 'onFill' : 'ink';
  return (
    <Row gap={3} style={[styles.chip, endIcon && styles.tightEnd, selected && styles.selected]} {...rest}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} lines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
    </Row>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  chip: {
    minHeight: 34,
    minWidth: 44,
    paddingHorizontal: 13,
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tightEnd: { paddingRight: 8 },
  selected: { backgroundColor: colors.highlight, borderColor: colors.highlight },
  title: { flexShrink: 1 },
}));

export default ChipFace;
