import { monthOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Heading, Link, Loaded, LongList, Panel, PanelRow, PanelSlice, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useMonthReport, useSlipping } from '../../../src/hooks/reports';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import MonthBar from './MonthBar';
import MonthFigures from './MonthFigures';
import SlippingRow from './SlippingRow';

const NobodySlipping = () => {
  const t = useWords();
  return (
    <Panel>
      <PanelRow
        icon="check-circle-outline"
        tone="positive"
        title={t('reports.slipping.empty')}
        detail={t('reports.slipping.emptyHint')}
      />
    </Panel>
  );
};

const ReportsScreen = ({ navigation }) => {
  const t = useWords();
  const thisMonth = monthOf(useBoxToday());
  const [month, setMonth] = useState(thisMonth);
  const report = useMonthReport(month);
  const slipping = useSlipping();
  // Who is slipping is about today, and would mislead under an earlier month.
  const isCurrent = month === thisMonth;
  const rows = (isCurrent && slipping.data) || [];

  const header = (
    <>
      <MonthBar value={month} first={report.data?.firstMonth} last={thisMonth} onChange={setMonth} />
      <Loaded query={report}>{(figures) => <MonthFigures {...figures} isOver={figures.month < thisMonth} />}</Loaded>
      {isCurrent && <Heading title={t('reports.slipping.title')} />}
      {rows.length > 0 && (
        <Text variant="detail" tone="inkSoft" style={styles.hint}>
          {t('reports.slipping.hint')}
        </Text>
      )}
    </>
  );
  const toExports = () => navigation.navigate('AdminExport');

  return (
    <Page
      fixed
      title={t('reports.title')}
      actions={<Link title={t('reports.exports.title')} onPress={toExports} style={styles.action} />}
    >
      {/* A list that is mounted before its figures would draw rows that they then push out of view. */}
      {report.isLoading ? (
        <Loaded query={report} padded />
      ) : (
        <LongList
          joined
          data={rows}
          header={header}
          empty={
            isCurrent ? (
              <Loaded query={slipping} rows={1}>
                {() => <NobodySlipping />}
              </Loaded>
            ) : null
          }
          onRefresh={() => Promise.all([report.refetch(), slipping.refetch()])}
          renderItem={({ item, index }) => (
            <PanelSlice first={index === 0} last={index === rows.length - 1}>
              <SlippingRow key={item.id} member={item} />
            </PanelSlice>
          )}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ hint: { marginTop: -6 }, action: { paddingHorizontal: 8 } });

export default ReportsScreen;
