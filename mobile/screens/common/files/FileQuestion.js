import { DATE_ORDERS } from '@kettlehour/rules/inputs/files';
import { LOAD_UNITS } from '@kettlehour/rules/sets';
import { Card, Chips, Column, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

export const QUESTIONS = { dateOrder: DATE_ORDERS, unit: LOAD_UNITS };

/** Asks what a file cannot tell. It stays once answered, so that the answer can be changed. */
const FileQuestion = ({ name, answer, onAnswer }) => {
  const t = useWords();
  const title = t(`files.${name}.question`);
  const options = QUESTIONS[name].map((value) => ({ value, title: t(`files.${name}.${value}`) }));
  return (
    <Card tone={answer ? undefined : 'waiting'}>
      <Column gap={2}>
        <Text variant="cardTitle">{title}</Text>
        {!answer && (
          <Text variant="detail" tone="inkSoft">
            {t(`files.${name}.hint`)}
          </Text>
        )}
        <Chips label={title} options={options} value={answer} onChange={onAnswer} />
      </Column>
    </Card>
  );
};

export default FileQuestion;
