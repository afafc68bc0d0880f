import { Heading, PanelRow } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import FirstRows from './FirstRows';

/** The rows of a file that will not be imported, or under another `title` not whole: `{line, reason}`. */
const SkippedRows = ({ rows, title }) => {
  const t = useWords();
  if (rows.length === 0) return null;
  return (
    <>
      <Heading variant="caps" title={title ?? t('files.skipped', { count: rows.length })} />
      <FirstRows
        rows={rows}
        renderRow={({ line, reason }, index) => (
          <PanelRow key={index} title={t('files.line', { line })} detail={reason} />
        )}
      />
    </>
  );
};

export default SkippedRows;
