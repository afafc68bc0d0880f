import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Link, Panel, PanelRow } from '../../../components';

const AT_FIRST = 5;
const MORE = 50;

/** The rows of a file that will not be imported: `{line, reason}`. */
const SkippedRows = ({ rows }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <>
      <Heading variant="caps" title={t('files.skipped', { count: rows.length })} />
      <Panel>
        {rows.slice(0, shown).map(({ line, reason }, index) => (
          <PanelRow key={index} title={t('files.line', { line })} detail={reason} />
        ))}
      </Panel>
      {rows.length > shown && (
        <Link
          title={t('files.showMore', { count: Math.min(MORE, rows.length - shown) })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
};

export default SkippedRows;
