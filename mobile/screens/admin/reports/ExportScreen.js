import { monthOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Dropdown, Heading, Icon, Panel, PanelRow, Segments, Spinner, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useBoxExport, useMonthReport } from '../../../src/hooks/reports';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';

const PEOPLE_FILES = [
  { name: 'members', icon: 'account-group-outline', tone: 'waiting' },
  { name: 'memberships', icon: 'ticket-outline', tone: 'positive' },
];
const CLASS_FILES = [
  { name: 'attendance', icon: 'calendar-check-outline', tone: 'brand' },
  { name: 'results', icon: 'dumbbell', tone: 'highlight' },
];

// Where decimals follow a comma, spreadsheets expect semicolons between cells.
const likelySeparator = () => ((1.5).toLocaleString().includes(',') ? 'semicolon' : 'comma');

/** Newest first. */
const useBoxYears = () => {
  const thisMonth = monthOf(useBoxToday());
  const firstMonth = useMonthReport(thisMonth).data?.firstMonth ?? thisMonth;
  const [first, last] = [firstMonth, thisMonth].map((month) => Number(month.slice(0, 4)));
  return Array.from({ length: last - first + 1 }, (_, index) => last - index);
};

const ExportScreen = () => {
  const t = useWords();
  const [separator, setSeparator] = useState(likelySeparator);
  const [year, setYear] = useState();
  const years = useBoxYears();
  const { run, busy, input } = useBoxExport();

  const renderFiles = (files, params) => (
    <Panel>
      {files.map(({ name, ...look }) => (
        <PanelRow
          key={name}
          {...look}
          title={t(`reports.exports.${name}`)}
          detail={t(`reports.exports.${name}Hint`)}
          chevron={false}
          disabled={busy}
          onPress={() => run({ name, separator, ...params })}
        >
          {busy && input.name === name ? <Spinner /> : <Icon name="share-variant-outline" />}
        </PanelRow>
      ))}
    </Panel>
  );

  return (
    <Page title={t('reports.exports.title')}>
      <Text variant="detail" tone="inkSoft">
        {t('reports.exports.hint')}
      </Text>
      <Heading variant="caps" title={t('reports.exports.people')} />
      {renderFiles(PEOPLE_FILES)}
      <Heading variant="caps" title={t('reports.exports.classes')}>
        {years.length > 1 && (
          <Dropdown
            label={t('reports.exports.year')}
            options={[
              { title: t('reports.exports.allYears') },
              ...years.map((value) => ({ value, title: String(value) })),
            ]}
            value={year}
            selected={Boolean(year)}
            onChange={setYear}
          />
        )}
      </Heading>
      {renderFiles(CLASS_FILES, { year })}
      <Heading variant="caps" title={t('reports.exports.numbers')} />
      <Segments
        label={t('reports.exports.numbers')}
        options={['comma', 'semicolon'].map((value) => ({ value, title: t(`reports.exports.${value}`) }))}
        value={separator}
        onChange={setSeparator}
      />
      <Text variant="meta" tone="inkFaint">
        {t('reports.exports.numbersHint')}
      </Text>
    </Page>
  );
};

export default ExportScreen;
