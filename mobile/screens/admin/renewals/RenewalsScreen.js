import { useState } from 'react';
import { Link, Loaded, Segments, useAnswerFirst } from '../../../components';
import { useRenewalsDue } from '../../../src/hooks/renewals';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import Page from '../../common/Page';
import DueList from './DueList';
import RenewedList from './RenewedList';
import SelectionBar from './SelectionBar';
import useDueRows from './useDueRows';

const SelectLink = (choice) => {
  const t = useWords();
  const styles = useStyles();
  const { value: isSelecting, onChange } = useAnswerFirst(choice);
  const title = t(isSelecting ? 'common.cancel' : 'renewals.several.select');
  return <Link title={title} style={styles.select} onPress={() => onChange(!isSelecting)} />;
};

const RenewalsScreen = () => {
  const t = useWords();
  const styles = useStyles();
  const query = useRenewalsDue();
  const due = useDueRows(query.data?.items);
  const [view, setView] = useState('due');
  // Null unless several are being ticked.
  const [tickedIds, setTickedIds] = useState(null);
  const canSelect = view === 'due' && (tickedIds !== null || due.payable.length > 1);

  const handleView = (chosen) => {
    setTickedIds(null);
    due.clearRenewed();
    setView(chosen);
  };

  return (
    <Page
      title={t('renewals.title')}
      fixed
      actions={
        canSelect && (
          <SelectLink value={tickedIds !== null} onChange={(isSelecting) => setTickedIds(isSelecting ? [] : null)} />
        )
      }
      footer={tickedIds && <SelectionBar due={due} tickedIds={tickedIds} onTick={setTickedIds} />}
    >
      <Segments
        label={t('renewals.view')}
        value={view}
        onChange={handleView}
        options={['due', 'renewed'].map((value) => ({ value, title: t(`renewals.${value}`) }))}
        style={styles.views}
      />
      {view === 'renewed' ? (
        <RenewedList />
      ) : (
        <Loaded query={query} padded>
          {({ owing }) => (
            <DueList due={due} owing={owing} tickedIds={tickedIds} onTick={setTickedIds} onRefresh={query.refetch} />
          )}
        </Loaded>
      )}
    </Page>
  );
};

const useStyles = themedStyles(({ space }) => ({
  select: { paddingHorizontal: 10 },
  views: { marginHorizontal: space.page, marginTop: space.page },
}));

export default RenewalsScreen;
