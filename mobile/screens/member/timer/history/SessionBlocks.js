import { sumOf } from '@kettlehour/rules/lists';
import { scoreTypeOfSession } from '@kettlehour/rules/timer/sessions';
import { blocksIn, isWorkSplit } from '@kettlehour/rules/timer/splits';
import { formatDuration } from '@kettlehour/rules/typed';
import { Fragment } from 'react';
import { Column, Text } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { blockName, repsText, splitNames, stepText } from '../../../../src/utils/timerText';
import Bars from './Bars';

/** The splits and the reps of each round, under each block of a plan. */
const SessionBlocks = ({ session }) => {
  const t = useWords();
  const blocks = blocksIn(session);
  const names = splitNames(session);
  const bestOf = scoreTypeOfSession(session) === 'hold' ? Math.max : Math.min;
  const isPlan = Boolean(session.config.blocks);

  return blocks.map(({ rounds, steps, splits, roundReps }, block) => {
    const timed = splits.filter(isWorkSplit);
    const reps = sumOf(roundReps);
    return (
      <Fragment key={block}>
        {isPlan && (
          <Column gap={1}>
            <Text variant="label">
              {joinWithDots(
                blocks.length > 1 && blockName(blocks, block),
                (rounds > 1 || blocks.length === 1) && t('timer.history.times', { count: rounds }),
                reps > 0 && repsText(session, reps),
                timed.length === 1 && formatDuration(timed[0].sec),
              )}
            </Text>
            <Text variant="meta" tone="inkSoft">
              {joinWithDots(...steps.map(stepText))}
            </Text>
          </Column>
        )}
        {timed.length > 1 && (
          <Bars
            bars={timed.map(({ index, sec }) => ({ name: names[index], value: sec, text: formatDuration(sec) }))}
            best={bestOf(...timed.map(({ sec }) => sec))}
          />
        )}
        {roundReps.length > 1 && reps > 0 && timed.length <= 1 && (
          <Bars
            bars={roundReps.map((value, round) => ({
              name: t('timer.round', { number: round + 1 }),
              value,
              text: value,
            }))}
            best={Math.max(...roundReps)}
          />
        )}
      </Fragment>
    );
  });
};

export default SessionBlocks;
