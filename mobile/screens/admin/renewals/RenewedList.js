import { Empty, Loaded, LongList, PanelSlice, Text } from '../../../components';
import { usePaidRenewals } from '../../../src/hooks/renewals';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { datesText } from '../../../src/utils/membershipText';
import DeskRow from './DeskRow';
import { planAndPrice } from './renewalText';
import UndoButton from './UndoButton';

const RenewedList = () => {
  const t = useWords();
  const formats = useFormats();
  const query = usePaidRenewals();
  const hint = t('renewals.renewedHint');
  return (
    <Loaded query={query} padded>
      {(renewals) => (
        <LongList
          joined
          data={renewals}
          header={
            renewals.length > 0 ? (
              <Text variant="detail" tone="inkSoft">
                {hint}
              </Text>
            ) : null
          }
          empty={<Empty icon="autorenew" title={t('renewals.noneRenewed')} hint={hint} />}
          onRefresh={query.refetch}
          renderItem={({ item, index }) => (
            <PanelSlice first={index === 0} last={index === renewals.length - 1}>
              <DeskRow member={item.member} what={planAndPrice(item)} when={datesText(item, formats)} tone="positive">
                <UndoButton key={item.id} renewal={item} member={item.member} />
              </DeskRow>
            </PanelSlice>
          )}
        />
      )}
    </Loaded>
  );
};

export default RenewedList;
