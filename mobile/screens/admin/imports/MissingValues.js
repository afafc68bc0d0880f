import { useState } from 'react';
import { Callout } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import FillSheet from './FillSheet';

const ICONS = { classesLeft: 'ticket-outline', end: 'calendar-end-outline' };

/** Says how many rows lack a balance or a last day, and leads to filling them in. */
const MissingValues = ({ flow, field }) => {
  const t = useWords();
  const [isOpen, setOpen] = useState(false);
  const rows = flow.preview.missing[field];
  const { fills } = flow.choices;
  const filled = fills?.[field] ?? {};
  const count = rows.filter(({ line }) => !(line in filled)).length;
  if (rows.length === 0) return null;

  const say = (key, values) => t(`memberImport.${field}.${key}`, values);
  const face =
    count > 0
      ? { icon: ICONS[field], title: say('missing', { count }), detail: say('hint') }
      : { icon: 'check', tone: 'positive', title: say('filled', { count: rows.length }) };
  return (
    <>
      <Callout {...face} disabled={flow.busy === 'confirm'} onPress={() => setOpen(true)} />
      {isOpen && (
        <FillSheet
          field={field}
          missing={rows}
          filled={filled}
          onSave={(values) => flow.choose({ fills: { ...fills, [field]: values } })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default MissingValues;
