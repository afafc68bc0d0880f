import { Linking } from 'react-native';
import i18n from '../i18n';
import { toast } from '../stores/messages';

export const openLink = (url) => Linking.openURL(url).catch(() => toast.failure(i18n.t('common.cannotOpen')));
