import { formatSets } from '@kettlehour/rules/sets';
import { Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const withSetsUnbroken = (text) => text.replace(/([^,]) /g, '$1\u00a0');

/** Under any `lead` line, what a result's one figure leaves out: a lift's sets, and the note. */
const ResultDetails = ({ result: { sets, note }, lead, tone = 'inkSoft' }) => {
  const t = useWords();
  const lines = [lead, sets && withSetsUnbroken(formatSets(sets)), note && t('results.note.quoted', { note })];
  return lines.filter(Boolean).map((line) => (
    <Text key={line} variant="detail" tone={tone}>
      {line}
    </Text>
  ));
};

export default ResultDetails;
