import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';
import Text from '../basics/Text';
import ActionButton from '../controls/ActionButton';

const Dialog = ({ title, message, yes, no, kind = 'danger', answer }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
          {message && <Text tone="inkSoft">{message}</Text>}
          <Row gap={10} style={styles.answers}>
            <ActionButton small grow kind="plain" title={no ?? t('common.cancel')} onPress={() => answer(false)} />
            <ActionButton small grow kind={kind} title={yes} onPress={() => answer(true)} />
          </Row>
        </View>
      </View>
    </Modal>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 16, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 8,
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  answers: { marginTop: 12, alignItems: 'stretch' },
}));

export default Dialog;
