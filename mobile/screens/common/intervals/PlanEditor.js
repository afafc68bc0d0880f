import { blocksInput } from '@kettlehour/rules/inputs/blocks';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActionButton, Column, Field, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { blockName } from '../../../src/utils/timerText';
import BlockPanel from './BlockPanel';
import ListTools from './ListTools';
import { blockValues } from './blockValues';

/** Edits a form's `blocks`. `onSettled` follows each change, and the end of typing. */
const PlanEditor = ({ form, onSettled }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name: 'blocks' });
  const { value: blocks, ref } = field;
  const [open, setOpen] = useState({});
  const [isTyping, setIsTyping] = useState(false);

  // The "1" of "1.30" is no mistake yet.
  const issues = isTyping && !fieldState.invalid ? [] : (blocksInput.safeParse(blocks).error?.issues ?? []);
  const mistakeAt = (...place) => issues.find(({ path }) => path.join() === place.join())?.message;
  const pastLimit = issues.find(({ path }) => path.length === 0 || path[path.length - 1] === 'steps');

  const change = (changed, { isSettled = true } = {}) => {
    field.onChange(changed);
    setIsTyping(!isSettled);
    if (isSettled) onSettled?.();
  };
  const withBlock = (index, changes) =>
    blocks.map((block, place) => (place === index ? { ...block, ...changes } : block));

  const handleBlocks = (changed, movedTo) => {
    change(changed);
    setOpen({ index: movedTo, tools: 'block' });
  };
  const addBlock = (kind) => handleBlocks([...blocks, ...blockValues([{ rounds: 1, steps: [{ kind, sec: 60 }] }])]);

  return (
    <Field ref={ref} error={pastLimit?.message}>
      <Column gap={10}>
        {blocks.map((block, index) => (
          <BlockPanel
            key={index}
            block={block}
            name={blockName(blocks, index)}
            tools={open.index === index ? open.tools : undefined}
            mistakeAt={(...place) => mistakeAt(index, ...place)}
            onTools={(tools) => setOpen({ index, tools })}
            onType={(changes) => change(withBlock(index, changes), { isSettled: false })}
            onChange={(changes) => change(withBlock(index, changes))}
          >
            <ListTools list={blocks} index={index} name={blockName(blocks, index)} onChange={handleBlocks} />
          </BlockPanel>
        ))}
        <Row>
          {['work', 'rest'].map((kind) => (
            <ActionButton
              key={kind}
              small
              grow
              kind="plain"
              icon="plus"
              title={t(`timer.plan.addBlock.${kind}`)}
              onPress={() => addBlock(kind)}
            />
          ))}
        </Row>
      </Column>
    </Field>
  );
};

export default PlanEditor;
