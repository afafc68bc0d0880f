import { instantAt } from '@kettlehour/rules/time';
import { Icon, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { foreignZone } from '../../../src/utils/dateText';

/** Names the box's zone on a day when the phone's clock differs from it. */
const ZoneNote = ({ date, timeZone }) => {
  const t = useWords();
  const city = foreignZone(instantAt(date, '12:00', timeZone), timeZone);
  if (!city) return null;
  return (
    <Row gap={5}>
      <Icon name="earth" size={14} tone="inkFaint" />
      <Text variant="meta" tone="inkFaint">
        {t('schedule.zoneNote', { city })}
      </Text>
    </Row>
  );
};

export default ZoneNote;
