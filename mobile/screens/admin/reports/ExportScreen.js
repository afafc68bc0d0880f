import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Icon, Panel, PanelRow, Segments, Spinner, Text } from '../../../components';
import { useBoxExport } from '../../../src/hooks/reports';
import Page from '../../common/Page';

const FILES = [
  { name: 'members', icon: 'account-group-outline', tone: 'waiting' },
  { name: 'memberships', icon: 'ticket-outline', tone: 'positive' },
  { name: 'attendance', icon: 'calendar-check-outline', tone: 'brand' },
  { name: 'results', icon: 'dumbbell', tone: 'highlight' },
];

// Where decimals follow a comma, spreadsheets expect semicolons between cells.
const likelySeparator = () => ((1.5).toLocaleString().includes(',') ? 'semicolon' : 'comma');

const ExportScreen = () => {
  const { t } = useTranslation();
  const [separator, setSeparator] = useState(likelySeparator);
  const { run, busy, input } = useBoxExport();
  return (
    <Page title={t('reports.exports.title')}>
      <Text variant="detail" tone="inkSoft">
        {t('reports.exports.hint')}
      </Text>
      <Panel>
        {FILES.map(({ name, ...look }) => (
          <PanelRow
            key={name}
            {...look}
            title={t(`reports.exports.${name}`)}
            detail={t(`reports.exports.${name}Hint`)}
            chevron={false}
            disabled={busy}
            onPress={() => run({ name, separator })}
          >
            {busy && input.name === name ? <Spinner /> : <Icon name="share-variant-outline" />}
          </PanelRow>
        ))}
      </Panel>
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
