import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWords } from '../../src/i18n/words';
import { themedStyles } from '../../src/theme';
import Row from '../basics/Row';
import Text from '../basics/Text';
import ActionButton from '../controls/ActionButton';

const Dialog = ({ title, message, details, yes, no, kind = 'danger', answer }) => {
  const t = useWords();
  const styles = useStyles();
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.dialog}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {message && (
          <ScrollView alwaysBounceVertical={false}>
            <Text tone="inkSoft">{message}</Text>
            {details}
          </ScrollView>
        )}
        <Row gap={10} style={styles.answers}>
          <ActionButton small grow kind="plain" title={no ?? t('common.cancel')} onPress={() => answer(false)} />
          <ActionButton small grow kind={kind} title={yes} onPress={() => answer(true)} />
        </Row>
      </View>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: 16, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    gap: 8,
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  answers: { marginTop: 12 },
}));

export default Dialog;
