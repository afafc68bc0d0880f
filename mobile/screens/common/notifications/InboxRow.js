import { rewordItem } from '@kettlehour/rules/notices/wording';
import { View } from 'react-native';
import { PanelRow, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import { phoneTime } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { subjectOf } from './subjects';

const InboxRow = ({ notice, onPress }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const { boxes } = useMe();
  const { title, body } = rewordItem(notice, formats);
  const { icon, tone } = subjectOf(notice);
  const boxName = boxes.length > 1 && boxes.find(({ id }) => id === notice.boxId)?.name;
  return (
    <PanelRow
      icon={icon}
      tone={tone}
      title={title}
      detail={
        <>
          <Text variant="detail" tone="inkSoft">
            {body}
          </Text>
          <Text variant="meta" tone="inkFaint" lines={1} style={styles.when}>
            {joinWithDots(formats.time(phoneTime(notice.createdAt)), boxName)}
          </Text>
        </>
      }
      chevron={false}
      onPress={onPress}
      style={[styles.row, !notice.read && styles.unread]}
    >
      {!notice.read && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
    </PanelRow>
  );
};

const useStyles = themedStyles(({ colors, tints }) => ({
  row: { alignItems: 'flex-start', paddingVertical: 12, paddingRight: 30 },
  unread: { backgroundColor: tints.highlight.wash },
  when: { marginTop: 3 },
  dot: {
    position: 'absolute',
    top: 18,
    right: 14,
    width: 9,
    height: 9,
    borderRadius: 5,
    backgroundColor: colors.highlight,
  },
}));

export default InboxRow;
