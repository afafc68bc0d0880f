import { resultsOf } from '@kettlehour/rules/coaching/roster';
import { partOf } from '@kettlehour/rules/parts';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Callout, confirmDiscard, Panel, PanelRow, Segments, Sheet } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { discardWrite } from '../../../src/stores/outbox';
import { reportQueued } from '../../../src/stores/reportQueued';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import Notes, { useNotePad } from '../athletes/Notes';
import { useDesk } from './DeskContext';
import PostedResult from './PostedResult';

const SEAT_STATUSES = ['booked', 'checked_in', 'absent'];

/** One row of the roster in full: what was refused, its status and result, and the notes. */
const AthleteSheet = ({ userId, onClose }) => {
  const { session, rows, move } = useDesk();
  const t = useWords();
  const navigation = useNavigation();
  const row = rows.find((listed) => listed.userId === userId);
  const { athlete, status, refused, firstClass, classesLeft, latestNote } = row;
  const pad = useNotePad(athlete, latestNote ? [latestNote] : []);
  const marks = [
    firstClass && t('coach.roster.firstClass'),
    classesLeft !== null && t('coach.roster.pass', { count: classesLeft }),
  ];

  const handleProfile = async () => {
    if (pad.form.dirty && !(await confirmDiscard())) return;
    onClose();
    navigation.navigate('Athlete', { userId });
  };
  const handleRemove = async () => {
    const writeId = await move(row, 'cancelled');
    if (!writeId) return;
    if (!pad.form.dirty) onClose();
    reportQueued([writeId], t('coach.roster.remove.done', { name: athlete.name }));
  };

  return (
    <Sheet title={athlete.name} dirty={pad.form.dirty} onClose={onClose}>
      {refused.map(({ id, data, reason }) => (
        <Callout key={id} tone="danger" title={t('coach.roster.refused', { change: data.words })} detail={reason}>
          <ActionButton small kind="danger" title={t('common.sync.discard')} onPress={() => discardWrite(id)} />
        </Callout>
      ))}
      {SEAT_STATUSES.includes(status) && (
        <Segments
          label={t('coach.roster.status')}
          value={status}
          onChange={(chosen) => chosen !== status && move(row, chosen)}
          options={SEAT_STATUSES.map((value) => ({ value, title: t(`coach.statuses.${value}`) }))}
        />
      )}
      {status === 'waitlisted' && (
        <ActionButton small title={t('coach.roster.giveSeat')} onPress={() => move(row, 'booked')} />
      )}
      <Panel>
        {resultsOf(row, session).map(({ workout: { id } }) => (
          <PostedResult key={id} part={partOf(session, id)} row={row} />
        ))}
        <PanelRow
          icon="chart-bar"
          tone="highlight"
          title={t('coach.roster.profile')}
          detail={joinWithDots(...marks)}
          onPress={handleProfile}
        />
        {status !== 'cancelled' && (
          <PanelRow
            icon="account-minus-outline"
            tone="danger"
            title={t('coach.roster.remove.action')}
            chevron={false}
            onPress={handleRemove}
          />
        )}
      </Panel>
      <Notes pad={pad} />
    </Sheet>
  );
};

export default AthleteSheet;
