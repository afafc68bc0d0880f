import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../src/i18n/words';
import { toast } from '../../src/stores/messages';
import { themedStyles } from '../../src/theme';
import Column from '../basics/Column';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import { useIsCrowded } from '../basics/useIsNarrow';
import IconButton from '../controls/IconButton';
import Link from '../controls/Link';
import { APP_BAR_HEIGHT } from '../surfaces/AppBar';

const GAP = 6;

/** It keeps clear of the way back: below the app's bar, and above a sheet. */
const Toast = ({ shown, inSheet }) => {
  const { tone, icon, message, action, detail } = shown;
  const t = useWords();
  const isCrowded = useIsCrowded();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + (inSheet ? 0 : APP_BAR_HEIGHT) + GAP;
  const lift = useSharedValue(-2 * GAP);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: lift.value }] }));

  useEffect(() => {
    lift.value = withTiming(0, { duration: 160 });
  }, [lift]);

  const handleAction = () => {
    toast.hide();
    action.onPress();
  };

  const link = action && <Link title={action.title} onPress={handleAction} style={isCrowded && styles.beneath} />;

  return (
    <Animated.View role="alert" style={[styles.toast, !action && styles.untouchable, { top }, slide]}>
      <Icon name={icon} size={22} tone={tone} />
      <Column grow gap={2} style={styles.message}>
        <Text variant="action">{message}</Text>
        {detail && (
          <Text variant="detail" tone="inkSoft" lines={4}>
            {detail}
          </Text>
        )}
        {isCrowded && link}
      </Column>
      {!isCrowded && link}
      {action && (
        <IconButton
          icon="close"
          size={20}
          tone="inkSoft"
          label={t('common.hideMessage')}
          onPress={toast.hide}
          style={styles.close}
        />
      )}
    </Animated.View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  toast: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.field,
    boxShadow: `0 6px 20px ${colors.phaseShade}`,
  },
  untouchable: { pointerEvents: 'none' },
  close: { marginHorizontal: -10 },
  beneath: { alignSelf: 'flex-start', marginBottom: -10 },
  message: { paddingVertical: 15 },
}));

export default Toast;
