import { dimensionOf, valueIn } from '@kettlehour/rules/progress/units';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  Column,
  Empty,
  Heading,
  Icon,
  LongList,
  PanelSlice,
  Row,
  StatusPill,
  Tap,
  Text,
  useIsCrowded,
} from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatAmount } from '../../../src/utils/progressText';
import Page from '../../common/Page';
import SyncPill from '../../common/SyncPill';

// A longer name may be cut short beside the button, so the page spells it out.
const BAR_LETTERS = 18;

const plainRow = (entry) => ({ amount: entry });

const EntryRow = ({ entry, unit, amount, figure = formatAmount(amount), caption, isPr, onPress }) => {
  const t = useWords();
  const formats = useFormats();
  const isConverted = amount && amount.unit !== unit && dimensionOf(amount.unit) === dimensionOf(unit);
  const converted = isConverted && formatAmount({ value: valueIn(amount, unit), unit });
  const date = formats.date(entry.date);
  const mark = isPr && t('progress.entry.pr');
  const unsynced = entry.write && entry.write.state !== 'sent' && t(`common.sync.${entry.write.state}`);
  return (
    <Tap
      label={[date, figure, converted, caption, mark, entry.note, unsynced].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={6}>
        <Column grow gap={1}>
          <Text>{date}</Text>
          {Boolean(caption) && (
            <Text variant="meta" tone="inkSoft">
              {caption}
            </Text>
          )}
        </Column>
        {mark && <StatusPill tone="positive" title={mark} />}
        <Column gap={0} style={styles.amount}>
          <Text variant="figure" size={22}>
            {figure}
          </Text>
          {converted && (
            <Text variant="meta" tone="inkSoft">
              {converted}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {entry.note && (
        <Text variant="meta" tone="inkSoft">
          {entry.note}
        </Text>
      )}
      {unsynced && (
        <Row>
          <SyncPill entry={entry.write} />
        </Row>
      )}
    </Tap>
  );
};

/**
 * The screen of one `log` (oldest first): `children`, then its entries, as typed and also in the graph's `unit`.
 * `onOpen` gets an entry, or {} for a new one. `rowOf(entry)` gives its `amount`, `figure`, `caption` and `isPr`.
 */
const LogPage = ({ title, log, unit, rowOf = plainRow, emptyHint, onOpen, onRefresh, children }) => {
  const t = useWords();
  const isCrowded = useIsCrowded();
  const newestFirst = useMemo(() => [...log].reverse(), [log]);
  const renderEntry = useCallback(
    ({ item, index }) => (
      <PanelSlice first={index === 0} last={index === log.length - 1}>
        <EntryRow entry={item} unit={unit} {...rowOf(item)} onPress={() => onOpen(item)} />
      </PanelSlice>
    ),
    [log.length, unit, rowOf, onOpen],
  );
  const handleAdd = () => onOpen({});
  const add = (
    <ActionButton
      small
      icon="plus"
      title={t(isCrowded ? 'progress.entry.addShort' : 'progress.entry.add')}
      label={t('progress.entry.add')}
      onPress={handleAdd}
      style={styles.add}
    />
  );
  return (
    <Page fixed title={title} actions={add} offlineNote={t('progress.offline')}>
      <LongList
        joined
        data={newestFirst}
        header={
          <>
            {title.length > BAR_LETTERS && <Text variant="sheetTitle">{title}</Text>}
            {children}
            {log.length > 0 && <Heading variant="caps" title={t('progress.entry.heading')} />}
          </>
        }
        renderItem={renderEntry}
        empty={
          <Empty
            icon="chart-line"
            title={t('progress.entry.none')}
            hint={emptyHint}
            action={{ kind: 'soft', title: t('progress.entry.first'), onPress: handleAdd }}
          />
        }
        onRefresh={onRefresh}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  add: { marginRight: 6, paddingRight: 16, borderRadius: 22 },
  row: { justifyContent: 'center', gap: 1, minHeight: 48, paddingVertical: 9, paddingLeft: 14, paddingRight: 10 },
  amount: { minWidth: 78, alignItems: 'flex-end' },
});

export default LogPage;
