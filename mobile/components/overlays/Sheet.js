import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../src/i18n/words';
import { confirmDiscard, dismissQuestion, useUnsavedEdits } from '../../src/stores/messages';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import IconButton from '../controls/IconButton';
import AfterFirstFrame from '../states/AfterFirstFrame';
import { InSheetContext } from '../taps/useTapPause';
import MessageLayer, { useIsAsking } from './MessageLayer';
import Overlay from './Overlay';

const QUICK = { duration: 180 };
const TALL = ['92%'];

const Grip = () => <View style={useStyles().grip} />;
const Ground = ({ style }) => <View style={[style, useStyles().ground]} />;

/** Open while mounted. A `dirty` one asks before closing; a `tall` one keeps its height as its content changes. */
const Sheet = ({ title, dirty, tall, onClose, children }) => {
  'use memo';
  const t = useWords();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const layerId = useId();
  const isAsking = useIsAsking(layerId);
  const isInView = useIsFocused();
  useUnsavedEdits(dirty);
  const handleClose = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  // A notification can open another screen. The sheet then waits, with its edits, for the way back.
  if (!isInView) return null;
  return (
    <Overlay title={title} onBack={isAsking ? dismissQuestion : handleClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView>
          <Tap role="none" accessible={false} tabIndex={-1} onPress={handleClose} style={StyleSheet.absoluteFill} />
          <AfterFirstFrame>
            <InSheetContext value>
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
                  <View
                    aria-hidden={isAsking}
                    style={[styles.content, { marginLeft: left, marginRight: right, paddingBottom: bottom + 24 }]}
                  >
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
            </InSheetContext>
          </AfterFirstFrame>
          <MessageLayer id={layerId} inSheet />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Overlay>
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
