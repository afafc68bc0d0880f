import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { useUnreadCount } from '../../../src/hooks/notifications';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';

const InboxBell = () => {
  const t = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      size={26}
      label={t('notifications.bell', { count })}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="pill" tone="onFill" maxFontSizeMultiplier={1.1}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 21,
    height: 21,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));

export default InboxBell;
