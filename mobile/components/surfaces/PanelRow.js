import { StyleSheet, View } from 'react-native';
import Column from '../basics/Column';
import Icon from '../basics/Icon';
import Row from '../basics/Row';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import { useIsCrowded } from '../basics/useIsNarrow';
import IconTile from '../marks/IconTile';
import memoControl from '../taps/memoControl';

/** A `lead`, an `icon` or other `picture`, a title over a `detail` (text or a node), then a `pill` and `children`. */
const PanelRow = ({ icon, tone, lead, picture, title, detail, pill, chevron = true, style, children, ...rest }) => {
  // Large text needs the room of the picture and the pill.
  const isCrowded = useIsCrowded();
  const Frame = rest.onPress ? Tap : View;
  return (
    <Frame style={[styles.row, style]} {...rest}>
      {lead}
      {!isCrowded && (icon ? <IconTile icon={icon} tone={tone} /> : picture)}
      <Column grow gap={1}>
        <Text variant="cardTitle" tone={tone === 'danger' ? tone : 'ink'} lines={3}>
          {title}
        </Text>
        {typeof detail === 'string'
          ? detail !== '' && (
              <Text variant="detail" tone="inkSoft">
                {detail}
              </Text>
            )
          : detail}
        {isCrowded && pill && <Row>{pill}</Row>}
      </Column>
      {!isCrowded && pill}
      {children}
      {rest.onPress && chevron && <Icon name="chevron-right" />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});

export default memoControl(PanelRow);
