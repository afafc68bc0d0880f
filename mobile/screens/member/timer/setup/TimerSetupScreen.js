import { zodResolver } from '@hookform/resolvers/zod';
import { timerSettingsInput } from '@kettlehour/rules/inputs/timer';
import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { configFor, modeForWorkout, timerForWorkout } from '@kettlehour/rules/timer/modes';
import { startTransition, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ActionButton, IconButton, Row, Scroller } from '../../../../components';
import { startTimer } from '../../../../src/hooks/timer';
import { useWords } from '../../../../src/i18n/words';
import { rememberTimer, useRunStore, useTimerSettings, withoutWorkout } from '../../../../src/stores/timer';
import Page from '../../../common/Page';
import ChosenWorkout from './ChosenWorkout';
import ClassLoader from './ClassLoader';
import CueSettings from './CueSettings';
import ModeGrid from './ModeGrid';
import QuickTimers from './QuickTimers';
import SaveTimerSheet from './SaveTimerSheet';
import SetupHeading from './SetupHeading';
import TimerFields, { textsOf } from './TimerFields';

const lastTimerOf = (mode) => ({ mode, config: configFor(mode, useTimerSettings.getState().configs[mode]) });

const textOf = ({ sets, description }) => [sets && formatPlannedSets(sets), description].filter(Boolean).join('\n');

// A new key loads the class afresh, also when it is the one that is already followed.
const follow = (sessionId, workoutId) => (before) => ({
  sessionId,
  workoutId,
  key: (before?.key ?? 0) + 1,
  isChecking: true,
});

const TimerSetupScreen = ({ navigation, route }) => {
  const t = useWords();
  const [chosen, setChosen] = useState(() => lastTimerOf(useTimerSettings.getState().mode));
  const [followedClass, setFollowedClass] = useState(null);
  const [saving, setSaving] = useState(null);
  const scroller = useRef(null);
  const { mode, title, description, linked, workoutId } = chosen;
  const schema = useMemo(() => timerSettingsInput(mode), [mode]);

  const form = useForm({ resolver: zodResolver(schema), defaultValues: textsOf(chosen) });

  const { reset } = form;
  const choose = useCallback(
    (timer) => {
      setChosen(timer);
      if (!timer.linked) setFollowedClass(null);
      rememberTimer(timer);
      reset(textsOf(timer));
      scroller.current?.scrollTo({ y: 0 });
    },
    [reset],
  );

  const chooseMode = useCallback((other) => choose(lastTimerOf(other)), [choose]);
  const chooseClass = useCallback((id) => setFollowedClass(follow(id)), []);
  const chooseWorkout = useCallback(
    (workout, session) =>
      choose({
        ...timerForWorkout(workout, lastTimerOf(modeForWorkout(workout)).config.leadIn),
        description: textOf(workout),
        linked: session,
        workoutId: workout.id,
      }),
    [choose],
  );

  const dropWorkout = () => {
    setChosen({ mode, config: chosen.config });
    form.setValue('scoreType', withoutWorkout(form.getValues()).scoreType ?? null);
  };

  const handleRemove = () => {
    dropWorkout();
    setFollowedClass(null);
  };

  // The link lasts until a run has ended, or a later warm-up would offer to replace the class's result.
  const handleRun = useEffectEvent(({ run }, before) => {
    if (title && run?.title === title && run.finishedAt && !before.run?.finishedAt) handleRemove();
  });
  useEffect(() => useRunStore.subscribe((state, before) => handleRun(state, before)), []);

  // Submitting redraws every field, so it is only used to show a mistake.
  const withConfig = (act) => {
    const { data: config } = schema.safeParse(form.getValues());
    if (!config) return form.handleSubmit(act)();
    Keyboard.dismiss();
    return act(config);
  };

  const handleStart = () =>
    withConfig(async (config) => {
      const timer = { mode, config, title, description, sessionId: linked?.id, workoutId };
      if (await startTimer(timer)) startTransition(() => choose({ ...chosen, config }));
    });

  const handleSave = () => withConfig((config) => setSaving({ ...chosen, config }));

  const handleSettled = useCallback(() => {
    const { data: config } = schema.safeParse(form.getValues());
    if (config) rememberTimer({ mode, config, title });
  }, [schema, form, mode, title]);

  useEffect(() => {
    if (!route.params?.sessionId) return;
    setFollowedClass(follow(route.params.sessionId, route.params.workoutId));
    navigation.setParams({ sessionId: undefined, workoutId: undefined });
  }, [navigation, route.params]);

  return (
    <Page
      fixed
      offlineNote={t('timer.setup.offline')}
      footer={
        <Row>
          <IconButton
            icon="bookmark-plus-outline"
            size={28}
            tone="brand"
            label={t('savedTimers.title')}
            onPress={handleSave}
          />
          <ActionButton
            grow
            icon="play"
            title={t('timer.setup.start')}
            busy={followedClass?.isChecking}
            onPress={handleStart}
          />
        </Row>
      }
    >
      <Scroller ref={scroller}>
        <SetupHeading />
        {followedClass && (
          <ClassLoader
            key={followedClass.key}
            sessionId={followedClass.sessionId}
            workoutId={followedClass.workoutId}
            onLoaded={(workout, session) => (workout ? chooseWorkout(workout, session) : dropWorkout())}
            onChecked={() => setFollowedClass({ ...followedClass, isChecking: false })}
          />
        )}
        {title && (
          <ChosenWorkout {...chosen} onPart={(id) => setFollowedClass(follow(linked.id, id))} onRemove={handleRemove} />
        )}
        <ModeGrid value={mode} onChange={chooseMode} />
        <TimerFields form={form} schema={schema} mode={mode} title={title} onSettled={handleSettled} />
        <QuickTimers onClass={chooseClass} onTimer={choose} onWorkout={chooseWorkout} />
        <CueSettings />
      </Scroller>
      {saving && (
        <SaveTimerSheet
          timer={saving}
          onSaved={(saved) => linked || setChosen({ ...saving, ...saved })}
          onDeleted={() => linked || dropWorkout()}
          onClose={() => setSaving(null)}
        />
      )}
    </Page>
  );
};

export default TimerSetupScreen;
