import { useState } from 'react';
import { Link, Panel } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const MORE = 50;

/** The `first` few of a file's `rows` in a `Frame`, with a link to more. */
const FirstRows = ({ rows, renderRow, first = 5, Frame = Panel }) => {
  const t = useWords();
  const [shown, setShown] = useState(first);
  return (
    <>
      <Frame>{rows.slice(0, shown).map(renderRow)}</Frame>
      {rows.length > shown && (
        <Link
          title={t('files.showMore', { count: Math.min(MORE, rows.length - shown) })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
};

export default FirstRows;
