import { Column, Heading, Panel, PanelRow, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const LOOKS = {
  lost: { icon: 'close-circle-outline', tone: 'danger' },
  others: { icon: 'calendar-remove-outline', tone: 'waiting' },
  kept: { icon: 'history', tone: 'inkSoft' },
};

/** What a `step` (leave, close or delete) takes away and what it keeps. */
const Consequences = ({ step, name }) => {
  const t = useWords();
  return (
    <>
      <Column gap={4}>
        <Heading variant="title" title={t(`account.${step}.question`, { name })} />
        <Text tone="inkSoft">{t(`account.${step}.lead`)}</Text>
      </Column>
      <Panel>
        {Object.entries(LOOKS).map(([key, look]) => (
          <PanelRow key={key} {...look} title={t(`account.${step}.${key}`)} detail={t(`account.${step}.${key}Hint`)} />
        ))}
      </Panel>
    </>
  );
};

export default Consequences;
