import { hasEnded } from '@kettlehour/rules/classTimes';
import { openEntries } from '@kettlehour/rules/coaching/drafts';
import { isScored } from '@kettlehour/rules/scores';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Panel, PanelRow, Sheet } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { partsTitle } from '../../../src/utils/classText';
import { partParams } from '../../common/classes/partParams';
import CapacitySheet from './CapacitySheet';
import ClassMessageSheet from './ClassMessageSheet';
import ClassWorkoutSheet from './ClassWorkoutSheet';
import { useDesk } from './DeskContext';
import HandClassSheet from './HandClassSheet';

const EDITORS = {
  workout: ClassWorkoutSheet,
  capacity: CapacitySheet,
  message: ClassMessageSheet,
  coach: HandClassSheet,
};

const OptionsSheet = ({ onClose }) => {
  const { session, part, scoring } = useDesk();
  const t = useWords();
  const navigation = useNavigation();
  const { user } = useMe();
  const now = useNow();
  const [editing, setEditing] = useState(null);
  const Editor = EDITORS[editing];
  const drafted = openEntries(scoring.draft.entries);
  const confirm = useConfirm(drafted.length);
  const unposted = t('coach.classes.unposted', { count: drafted.length });

  const goTo = (screen, params) => {
    onClose();
    navigation.navigate(screen, params);
  };
  const handleDiscard = async () => {
    if (!(await confirm({ title: t('coach.draft.discardTitle'), message: unposted, yes: t('common.unsaved.discard') })))
      return;
    scoring.draft.clear(drafted);
    onClose();
  };

  return (
    <Sheet title={t('coach.options.title')} onClose={onClose}>
      <Panel>
        <PanelRow
          icon="dumbbell"
          title={t('coach.workout.title')}
          detail={partsTitle(session.parts) ?? t('coach.workout.none')}
          onPress={() => setEditing('workout')}
        />
        <PanelRow
          icon="account-group-outline"
          tone="highlight"
          title={t('coach.options.capacity')}
          detail={t('coach.options.spots', { count: session.capacity })}
          onPress={() => setEditing('capacity')}
        />
        <PanelRow
          icon="bullhorn-outline"
          tone="waiting"
          title={t('announcements.class.title')}
          detail={t('announcements.class.hint')}
          onPress={() => setEditing('message')}
        />
        {session.coachId === user.id && !hasEnded(session, now) && (
          <PanelRow
            icon="whistle-outline"
            title={t('coach.handOver.title')}
            detail={t('coach.handOver.hint')}
            onPress={() => setEditing('coach')}
          />
        )}
        {isScored(part.workout) && (
          <PanelRow
            icon="podium-gold"
            tone="positive"
            title={t('schedule.class.leaderboard')}
            detail={t('coach.options.leaderboardHint')}
            onPress={() => goTo('Leaderboard', partParams(part))}
          />
        )}
        <PanelRow
          icon="eye-outline"
          tone="inkSoft"
          title={t('coach.options.page')}
          detail={t('coach.options.pageHint')}
          onPress={() => goTo('ClassDetail', { sessionId: session.id })}
        />
        {drafted.length > 0 && (
          <PanelRow
            icon="trash-can-outline"
            tone="danger"
            title={t('coach.draft.discard')}
            detail={unposted}
            chevron={false}
            onPress={handleDiscard}
          />
        )}
      </Panel>
      {Editor && <Editor onClose={() => setEditing(null)} />}
    </Sheet>
  );
};

export default OptionsSheet;
