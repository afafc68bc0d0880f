import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';
import Text from '../basics/Text';
import IconButton from '../controls/IconButton';
import MessageLayer from './MessageLayer';
import { confirmDiscard } from './messages';

const QUICK = { duration: 180 };
const TALL = ['92%'];

const Grip = () => <View style={useStyles().grip} />;
const Ground = ({ style }) => <View style={[style, useStyles().ground]} />;

/** Open while mounted. A `dirty` one asks before closing; a `tall` one keeps its height as its content changes. */
const Sheet = ({ title, dirty, tall, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const handleClose = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView>
          <Pressable accessible={false} tabIndex={-1} onPress={handleClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={QUICK}
            topInset={top + 12}
            snapPoints={tall ? TALL : undefined}
            enableDynamicSizing={!tall}
            detached
            enableOverDrag={false}
            enableContentPanningGesture={false}
            enablePanDownToClose={!dirty}
            onClose={onClose}
            handleComponent={Grip}
            backgroundComponent={Ground}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + 24 }]}>
                <Row>
                  <Text role="heading" variant="sheetTitle" grow>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    tone="inkSoft"
                    label={t('common.close')}
                    onPress={handleClose}
                    style={styles.close}
                  />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
          <MessageLayer />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  ground: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 2,
    backgroundColor: colors.fieldLine,
  },
  content: { gap: 12, paddingHorizontal: 24 },
  close: { marginRight: -12 },
}));

export default Sheet;
