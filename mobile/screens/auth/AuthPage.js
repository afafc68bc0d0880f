import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroCard, IconButton, Link, Mark, Row, Text } from '../../components';
import { useWords } from '../../src/i18n/words';
import { themedStyles } from '../../src/theme';

/** The frame of the signed-out screens. The `first` shows the whole brand; `other` is {question, title, onPress}. */
const AuthPage = ({ title, first, other, children }) => {
  const t = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grows}>
        <HeroCard style={[styles.brand, first && styles.grows, { paddingTop: top + 24 }]}>
          <View>
            <Mark size={first ? 92 : 56} />
          </View>
          <Text variant="title" size={first ? 32 : 22} tone="onHero">
            {t('common.appName')}
          </Text>
          {first ? (
            <Text tone="onHeroSoft">{t('auth.tagline')}</Text>
          ) : (
            <IconButton
              icon="chevron-left"
              size={30}
              tone="onHero"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
              style={[styles.back, { top: top + 7 }]}
            />
          )}
        </HeroCard>
        <View style={[styles.sheet, { paddingBottom: bottom + 16 }]}>
          <View style={styles.form}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
            {other && (
              <Row gap={4} wrap style={styles.other}>
                <Text size={14} tone="inkSoft">
                  {other.question}
                </Text>
                <Link title={other.title} onPress={other.onPress} />
              </Row>
            )}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  grows: { flexGrow: 1 },
  brand: { alignItems: 'center', justifyContent: 'center', gap: 4, paddingBottom: radii.sheet + 24, borderRadius: 0 },
  back: { position: 'absolute', left: 8 },
  sheet: {
    alignItems: 'center',
    marginTop: -radii.sheet,
    padding: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  form: { width: '100%', maxWidth: 440, gap: 12 },
  other: { justifyContent: 'center', marginTop: 12 },
}));

export default AuthPage;
