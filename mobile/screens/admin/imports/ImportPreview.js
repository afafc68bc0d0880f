import { hasNames } from '@kettlehour/rules/memberImport/columns';
import { useState } from 'react';
import { Callout, FigureTiles, Panel, PanelRow } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import SkippedRows from '../../common/files/SkippedRows';
import ColumnsSheet from './ColumnsSheet';
import MissingValues from './MissingValues';
import NewPeople from './NewPeople';
import PlanNames from './PlanNames';

const FIGURES = ['added', 'memberships', 'alreadyThere'];

const ImportPreview = ({ flow }) => {
  const t = useWords();
  const { preview } = flow;
  const { columns, warnings } = preview;
  const [isAssigning, setAssigning] = useState(false);
  const assign = { disabled: flow.busy === 'confirm', onPress: () => setAssigning(true) };
  const found = Object.keys(columns).filter((field) => columns[field] !== null);

  return (
    <>
      {hasNames(columns) ? (
        <>
          <FigureTiles
            figures={FIGURES.map((name) => ({ value: preview[name], label: t(`memberImport.figures.${name}`) }))}
          />
          <Panel>
            <PanelRow
              icon="table-column"
              title={t('memberImport.columns.title')}
              detail={found.map((field) => t(`memberImport.fields.${field}`)).join(', ')}
              {...assign}
            />
            {preview.former > 0 && (
              <PanelRow
                icon="account-clock-outline"
                title={t('memberImport.former', { count: preview.former })}
                detail={t('memberImport.formerHint')}
              />
            )}
          </Panel>
          <PlanNames flow={flow} />
          <MissingValues flow={flow} field="classesLeft" />
          <MissingValues flow={flow} field="end" />
          <SkippedRows rows={preview.skipped} />
          <SkippedRows rows={warnings} title={t('memberImport.warnings', { count: warnings.length })} />
          <NewPeople people={preview.people} isWhole={preview.people.length >= preview.added} />
        </>
      ) : (
        <Callout
          icon="table-column"
          title={t('memberImport.columns.noNames')}
          detail={t('memberImport.columns.noNamesHint')}
          {...assign}
        />
      )}
      {isAssigning && (
        <ColumnsSheet
          preview={preview}
          onSave={(assigned) => flow.choose({ columns: assigned })}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  );
};

export default ImportPreview;
