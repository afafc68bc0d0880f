import { slotDate, slotTime } from '@kettlehour/rules/series/slots';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, Column, IconTile, Row, Text } from '../../../components';
import { formatShortDay } from '../../../src/utils/dateText';
import { describeLine } from '../../../src/utils/seriesText';

const MARKS = {
  delete: { icon: 'calendar-remove-outline', tone: 'danger' },
  move: { icon: 'calendar-clock-outline', tone: 'highlight' },
  change: { icon: 'pencil-outline', tone: 'highlight' },
  add: { icon: 'plus', tone: 'positive' },
};

const WARNINGS = ['intoPast', 'duplicates'];

/** `isAgain` says that the admin has agreed to an impact that was overtaken. */
const ImpactDetails = ({ impact, today, isAgain }) => {
  const { t } = useTranslation();

  const renderWarning = (name) => {
    const [first] = impact[name];
    const when = { day: formatShortDay(slotDate(first)), time: slotTime(first), count: impact[name].length };
    return (
      <Callout
        key={name}
        icon="alert-circle"
        title={t(`admin.impact.${name}.title`)}
        detail={t(`admin.impact.${name}.detail`, when)}
      />
    );
  };

  const renderLine = (line, index) => {
    const { outcome, when, dates } = describeLine(line, impact.fields, today);
    return (
      <Row key={index} gap={12} style={styles.line}>
        <IconTile {...MARKS[line.action]} />
        <Column grow gap={2}>
          <Text variant="cardTitle">{when}</Text>
          <Text variant="label" tone={MARKS[line.action].tone}>
            {outcome}
          </Text>
          {dates && (
            <Text variant="detail" tone="inkSoft">
              {dates}
            </Text>
          )}
        </Column>
      </Row>
    );
  };

  return (
    <Column gap={14} style={styles.list}>
      {isAgain && (
        <Callout icon="autorenew" title={t('admin.impact.again.title')} detail={t('admin.impact.again.detail')} />
      )}
      {WARNINGS.filter((name) => impact[name].length > 0).map(renderWarning)}
      {impact.lines.map(renderLine)}
    </Column>
  );
};

const styles = StyleSheet.create({
  list: { marginTop: 14 },
  line: { alignItems: 'flex-start' },
});

export default ImpactDetails;
