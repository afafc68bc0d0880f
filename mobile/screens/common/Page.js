import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterFirstFrame, AppBar, IconButton, Scroller, Text } from '../../components';
import { useMe } from '../../src/hooks/me';
import { useWords } from '../../src/i18n/words';
import { themedStyles } from '../../src/theme';
import HomeBar from './frame/HomeBar';
import OfflineBanner from './frame/OfflineBanner';
import RefusedBanner from './frame/RefusedBanner';

const Banners = ({ offlineNote, refusal }) =>
  useIsFocused() && (
    <>
      <OfflineBanner note={offlineNote} />
      {refusal ?? <RefusedBanner />}
    </>
  );

const opened = new WeakSet();

/** True for a page that takes the place of its screen's loading page, which has already answered the tap. */
const useHasOpened = (screen) => {
  useEffect(() => void opened.add(screen), [screen]);
  return opened.has(screen);
};

/**
 * The frame of every signed-in screen. With a `title` its bar leads back and holds `actions`; with none it is
 * the box's bar. The content scrolls unless it is `fixed`, for a screen that brings its own list. A `steady`
 * page has its banners at the foot, where their coming and going moves nothing. A `refusal` that the screen
 * asks about takes the place of the usual banner.
 */
const Page = ({ title, actions, footer, fixed, steady, onRefresh, offlineNote, refusal, children }) => {
  const t = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const { left, right, bottom } = useSafeAreaInsets();
  const hasTabBar = Boolean(useMe().box);
  const isInView = navigation.isFocused();
  const opensTheApp = title === undefined && isInView;
  const hasOpened = useHasOpened(navigation);
  const banners = <Banners offlineNote={offlineNote} refusal={refusal} />;
  return (
    <View style={[styles.page, { paddingLeft: left, paddingRight: right, paddingBottom: hasTabBar ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {title === undefined ? (
          <HomeBar />
        ) : (
          <AppBar>
            <IconButton icon="chevron-left" size={30} label={t('common.back')} onPress={() => navigation.goBack()} />
            <Text role="heading" variant="section" lines={1} grow maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {actions}
          </AppBar>
        )}
        {!steady && banners}
        <AfterFirstFrame unless={opensTheApp || hasOpened} unseen={!isInView}>
          <View style={styles.page}>{fixed ? children : <Scroller onRefresh={onRefresh}>{children}</Scroller>}</View>
          {steady && banners}
          {footer && <View style={styles.footer}>{footer}</View>}
        </AfterFirstFrame>
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  footer: {
    gap: 8,
    paddingHorizontal: space.page,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));

export default Page;
