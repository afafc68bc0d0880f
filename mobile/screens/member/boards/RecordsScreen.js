import { groupBy } from '@kettlehour/rules/lists';
import { isLiftRecord } from '@kettlehour/rules/records';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Empty, Heading, Loaded, Panel, PanelRow, Text, useIsNarrow } from '../../../components';
import { useRecords } from '../../../src/hooks/boards';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { personMenuOpener } from '../../../src/stores/personMenu';
import { formatScore } from '../../../src/utils/scoreText';
import Page from '../../common/Page';
import useFittedName from '../../common/people/useFittedName';
import Figure from '../../common/results/Figure';
import BoardFilters from './BoardFilters';

const SCREENFUL = 11;

const RecordRow = ({ record: { movement, athlete, date, score } }) => {
  const t = useWords();
  const formats = useFormats();
  const isNarrow = useIsNarrow();
  const fittedName = useFittedName();
  const { user } = useMe();
  const isMine = athlete.id === user.id;
  const holder = isMine ? t('common.you') : athlete.name;
  const figure = formatScore(score, user.weightUnit);
  return (
    <PanelRow
      accessible
      role={isMine ? 'group' : 'button'}
      aria-label={[movement.name, figure, holder, formats.date(date)].join(', ')}
      picture={!isNarrow && <Avatar person={athlete} size={38} />}
      title={movement.name}
      detail={isMine ? holder : fittedName(athlete)}
      chevron={false}
      onPress={personMenuOpener(athlete, user)}
    >
      <Column style={styles.score}>
        <Figure text={figure} tone={isMine ? 'highlight' : 'ink'} />
        <Text variant="meta" tone="inkSoft">
          {formats.date(date)}
        </Text>
      </Column>
    </PanelRow>
  );
};

const RecordsScreen = ({ navigation, route }) => {
  const filter = { division: route.params?.division };
  const t = useWords();
  const { query } = useRecords(useMe().box.id, filter);

  const renderGroup = ([group, records], index, groups) => (
    <Fragment key={group}>
      <Heading variant="caps" title={t(`boards.records.${group}`)} />
      <Panel screenful={Math.max(1, SCREENFUL - (index && groups[0][1].length))}>
        {records.map((record) => (
          <RecordRow key={record.movement.id} record={record} />
        ))}
      </Panel>
    </Fragment>
  );

  const renderRecords = ({ items }) =>
    items.length === 0 ? (
      <Empty icon="medal-outline" title={t('boards.records.empty')} hint={t('boards.records.rule')} />
    ) : (
      <>
        {[...groupBy(items, (record) => (isLiftRecord(record) ? 'lifts' : 'benchmarks'))].map(renderGroup)}
        <Text variant="meta" tone="inkFaint" center>
          {t('boards.records.rule')}
        </Text>
      </>
    );

  return (
    <Page title={t('boards.records.title')} onRefresh={query.refetch}>
      <BoardFilters filter={filter} onChange={navigation.setParams} />
      <Loaded query={query}>{renderRecords}</Loaded>
    </Page>
  );
};

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });

export default RecordsScreen;
