import { StyleSheet } from 'react-native';
import { Column, Heading, PanelRow, PanelSlice, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { CATEGORY_LOOKS, formatAmount, kindReached } from '../../../src/utils/progressText';
import SyncPill from '../../common/SyncPill';

/** A movement with its best. The `first` of a category carries the heading. */
const MovementRow = ({ movement: { name, category, best, write }, first, last, ...tap }) => {
  const t = useWords();
  const formats = useFormats();
  const detail = (
    <Column gap={3} style={styles.detail}>
      {best && (
        <Text variant="meta" tone="inkSoft">
          {joinWithDots(
            t(`progress.kinds.${kindReached(best)}`),
            best.scaled && t('results.score.scaled'),
            formats.date(best.date),
          )}
        </Text>
      )}
      <SyncPill entry={write} />
    </Column>
  );
  return (
    <Column gap={10} style={last && styles.last}>
      {first && <Heading variant="caps" title={t(`progress.categories.${category}`)} />}
      <PanelSlice first={first} last={last}>
        <PanelRow {...CATEGORY_LOOKS[category]} title={name} detail={detail} chevron={!best} {...tap}>
          {best && (
            <Text variant="figure" size={24}>
              {formatAmount(best)}
            </Text>
          )}
        </PanelRow>
      </PanelSlice>
    </Column>
  );
};

const styles = StyleSheet.create({ detail: { alignItems: 'flex-start' }, last: { paddingBottom: 10 } });

export default MovementRow;
