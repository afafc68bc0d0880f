import { openEntries } from '@kettlehour/rules/coaching/drafts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, PanelRow, Sheet } from '../../../components';
import { useConfirm } from '../../../src/hooks/questions';
import CapacitySheet from './CapacitySheet';
import ClassWorkoutSheet from './ClassWorkoutSheet';

const EDITORS = { workout: ClassWorkoutSheet, capacity: CapacitySheet };

const OptionsSheet = ({ desk, onClose }) => {
  const { session, scoring } = desk;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(null);
  const Editor = EDITORS[editing];
  const drafted = openEntries(scoring.draft.entries);
  const confirm = useConfirm(drafted.length);
  const unposted = t('coach.classes.unposted', { count: drafted.length });

  const goTo = (screen) => {
    onClose();
    navigation.navigate(screen, { sessionId: session.id });
  };
  const handleDiscard = async () => {
    if (!(await confirm({ title: t('coach.draft.discardTitle'), message: unposted, yes: t('common.unsaved.discard') })))
      return;
    scoring.draft.clear(drafted.map(({ userId }) => userId));
    onClose();
  };

  return (
    <Sheet title={t('coach.options.title')} onClose={onClose}>
      <Panel>
        <PanelRow
          icon="dumbbell"
          title={t('coach.workout.title')}
          detail={session.workoutTitle ?? t('coach.workout.none')}
          onPress={() => setEditing('workout')}
        />
        <PanelRow
          icon="account-group-outline"
          tone="highlight"
          title={t('coach.options.capacity')}
          detail={t('coach.options.spots', { count: session.capacity })}
          onPress={() => setEditing('capacity')}
        />
        {session.workout && (
          <PanelRow
            icon="podium-gold"
            tone="positive"
            title={t('schedule.class.leaderboard')}
            detail={t('coach.options.leaderboardHint')}
            onPress={() => goTo('Leaderboard')}
          />
        )}
        <PanelRow
          icon="eye-outline"
          tone="inkSoft"
          title={t('coach.options.page')}
          detail={t('coach.options.pageHint')}
          onPress={() => goTo('ClassDetail')}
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
      {Editor && <Editor desk={desk} onClose={() => setEditing(null)} />}
    </Sheet>
  );
};

export default OptionsSheet;
