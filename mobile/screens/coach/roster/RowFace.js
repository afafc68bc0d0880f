import { isOwed } from '@kettlehour/rules/booking/seats';
import { isPassLow } from '@kettlehour/rules/renewals';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Icon, Row, StatusPill, Text, useIsNarrow } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { nameOf } from '../../../src/utils/personText';

export const WIDTH_WITH_AVATAR = 375;

const LOOKS = {
  checked_in: { tone: 'positive', icon: 'check' },
  booked: { tone: 'highlight' },
  absent: { tone: 'danger', icon: 'close' },
  waitlisted: { tone: 'waiting' },
  cancelled: { tone: 'inkSoft' },
};

const markOf = (row, t) => {
  if (row.refused.length > 0) return t('common.sync.refused');
  if (row.waitPos) return t('schedule.people.place', { place: row.waitPos });
  if (isOwed(row)) return t('renewals.owing.title');
  if (row.firstClass) return t('coach.roster.firstClass');
  return isPassLow(row) ? t('coach.roster.classesLeft', { count: row.classesLeft }) : null;
};

const RowFace = ({ row }) => {
  const t = useWords();
  const isNarrow = useIsNarrow(WIDTH_WITH_AVATAR);
  const { athlete, status, firstClass, waiting, refused } = row;
  const { tone, icon } = LOOKS[status];
  const mark = markOf(row, t);
  const isTight = firstClass || refused.length > 0 || (isNarrow && Boolean(mark));
  return (
    <>
      {!isNarrow && <Avatar person={athlete} />}
      <Column grow gap={2} style={styles.words}>
        <Row gap={5}>
          <Text
            variant="cardTitle"
            tone={status === 'cancelled' ? 'inkFaint' : 'ink'}
            lines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.shrinks}
          >
            {nameOf(athlete)}
          </Text>
          {waiting.length > 0 && (
            <View role="img" aria-label={t('common.sync.waiting')}>
              <Icon name="cloud-upload-outline" size={16} tone="waiting" />
            </View>
          )}
        </Row>
        <Row gap={6}>
          <StatusPill title={t(`coach.statuses.${status}`)} tone={tone} icon={!isTight && icon} />
          {mark && (
            <Text
              variant="meta"
              size={isNarrow ? 11 : undefined}
              tone={refused.length > 0 ? 'danger' : 'inkSoft'}
              lines={1}
              grow
              maxFontSizeMultiplier={1.15}
            >
              {mark}
            </Text>
          )}
        </Row>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({ words: { paddingVertical: 10 }, shrinks: { flexShrink: 1 } });

export default RowFace;
