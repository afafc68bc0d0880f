import { SCORE_TYPES } from '@kettlehour/rules/scoreTypes';
import { configFor, scoreTypeOfTimer, settingsOf } from '@kettlehour/rules/timer/modes';
import { blocksOf, counterOf, settingsOfPlan } from '@kettlehour/rules/timer/plan';
import { readDuration } from '@kettlehour/rules/typed';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { confirm, Panel, PanelRow, useIsNarrow } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { planText } from '../../../../src/utils/timerText';
import PlanEditor from '../../../common/intervals/PlanEditor';
import PlanStrip from '../../../common/intervals/PlanStrip';
import { blockValues, settingText } from '../../../common/intervals/blockValues';
import ScoreTypeRow from '../ScoreTypeRow';
import SettingRow from './SettingRow';

export const textsOf = ({ mode, config }) => ({
  ...Object.fromEntries(
    settingsOf(mode, config).map((setting) => [setting.name, settingText(setting, config[setting.name])]),
  ),
  blocks: config.blocks ? blockValues(config.blocks) : null,
  scoreType: config.scoreType ?? null,
});

const COUNTED_IN_A_RUN = ['reps', 'calories', 'rounds_reps', 'time'];

const aboutOf = (mode, timer, t) => {
  if (timer && !counterOf(timer)) return t('timer.about.countdown');
  if (mode !== 'intervals') return mode !== 'tabata' && t(`timer.about.${mode}`);
  const scoreType = timer && scoreTypeOfTimer(timer);
  return COUNTED_IN_A_RUN.includes(scoreType) && t(`timer.about.intervals.${scoreType}`);
};

/** A mode's settings over the strip of what they give. Those of Intervals open into blocks, folded for a `title`. */
const TimerFields = ({ form, schema, mode, title, onSettled }) => {
  const t = useWords();
  const isNarrow = useIsNarrow();
  const values = useWatch({ control: form.control });
  const { data: config } = schema.safeParse(values);
  const timer = config && { mode, config };
  const [editedTitle, setEditedTitle] = useState();
  const isFolded = Boolean(title) && title !== editedTitle;

  const show = (changes) => {
    const { leadIn } = form.getValues();
    setEditedTitle(title);
    form.reset({ ...textsOf({ mode, config: configFor(mode, changes) }), leadIn });
    onSettled();
  };

  const handleMore = () => (timer ? show({ ...config, blocks: blocksOf(timer) }) : form.trigger());

  const handleFewer = async () => {
    const settings = config && settingsOfPlan(config.blocks);
    const question = { title: t('timer.plan.dropTitle'), message: t('timer.plan.dropMessage') };
    if (settings || (await confirm({ ...question, yes: t('timer.plan.dropYes') }))) {
      show({ ...settings, scoreType: settings && config.scoreType });
    }
  };

  const handleScoreType = (scoreType) => {
    form.setValue('scoreType', scoreType);
    onSettled();
  };

  // With no rest, a whiteboard says "every 2:00".
  const isEvery = ({ name }) => mode === 'intervals' && name === 'work' && !readDuration(values.rest ?? '');
  const rows = settingsOf(mode, values).map((setting) => (
    <SettingRow
      key={setting.name}
      form={form}
      setting={setting}
      look={isEvery(setting) ? 'every' : setting.label}
      onSettled={onSettled}
    />
  ));
  const strip = <PlanStrip timer={timer} about={aboutOf(mode, timer, t)} />;
  const switchRow = (name, icon, onPress) => (
    <PanelRow
      icon={isNarrow ? undefined : icon}
      tone="highlight"
      title={t(`timer.plan.${name}`)}
      label={t(`timer.plan.${name}`)}
      detail={t(`timer.plan.${name}Hint`)}
      onPress={onPress}
    />
  );

  return mode === 'intervals' && values.blocks ? (
    <>
      {isFolded ? (
        <Panel>
          <PanelRow
            title={t('timer.plan.edit')}
            label={t('timer.plan.edit')}
            detail={timer && planText(config.blocks)}
            onPress={() => setEditedTitle(title)}
          />
        </Panel>
      ) : (
        <PlanEditor form={form} onSettled={onSettled} />
      )}
      {strip}
      <Panel>
        <ScoreTypeRow
          types={Object.keys(SCORE_TYPES)}
          value={scoreTypeOfTimer(timer ?? { mode, config: values })}
          onChange={handleScoreType}
        />
        {rows}
        {!isFolded && switchRow('fewer', 'unfold-less-horizontal', handleFewer)}
      </Panel>
    </>
  ) : (
    <>
      <Panel key={mode}>
        {rows}
        {mode === 'intervals' && switchRow('more', 'format-list-numbered', handleMore)}
      </Panel>
      {strip}
    </>
  );
};

export default memo(TimerFields);
