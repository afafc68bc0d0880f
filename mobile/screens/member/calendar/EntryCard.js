import { offersFor } from '@kettlehour/rules/classOffers';
import { Column, Row, StatusPill } from '../../../components';
import { useClassOpener } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useWeeklyClassIds } from '../../../src/hooks/weekly';
import { useWords } from '../../../src/i18n/words';
import { bookingLook } from '../../common/classes/bookingLook';
import ClassCard from '../../common/classes/ClassCard';
import EntryActions from './EntryActions';
import EntryResult from './EntryResult';
import { placeOf } from './entryText';

/** One of my classes, with all that I can do about it. */
const EntryCard = ({ entry }) => {
  const t = useWords();
  const now = useNow();
  const opener = useClassOpener(entry.id);
  const place = placeOf(entry, useMe().box);
  const isWeekly = useWeeklyClassIds().includes(entry.id);
  const look = bookingLook(entry, now);
  const offers = offersFor(entry, { box: entry.box, now });
  // A waitlist place can lapse a moment before its list is drawn again.
  if (!look) return null;
  return (
    <ClassCard
      session={entry}
      timeZone={entry.box.timeZone}
      tone={look.tone}
      side={
        <Column gap={6}>
          <StatusPill {...look} />
          {isWeekly && <StatusPill icon="repeat" title={t('weekly.mark')} />}
        </Column>
      }
      {...opener}
    >
      {place !== '' && (
        <Row wrap>
          <StatusPill icon="map-marker-outline" title={place} />
        </Row>
      )}
      {(offers.cancel || offers.checkIn) && <EntryActions entry={entry} offers={offers} />}
      <EntryResult entry={entry} />
    </ClassCard>
  );
};

export default EntryCard;
