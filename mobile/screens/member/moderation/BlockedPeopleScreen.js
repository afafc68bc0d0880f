import { ActionButton, Avatar, Empty, Loaded, LongList, PanelRow, PanelSlice, Text } from '../../../components';
import { useBlockedPeople, useUnblock } from '../../../src/hooks/moderation';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { phoneDate } from '../../../src/utils/dateText';
import Page from '../../common/Page';

const BlockedRow = ({ person }) => {
  const t = useWords('moderation');
  const date = useFormats().date(phoneDate(person.blockedAt));
  const { ask, busy } = useUnblock(person);
  return (
    <PanelRow picture={<Avatar person={person} />} title={person.name} detail={t('blocked.since', { date })}>
      <ActionButton
        small
        kind="soft"
        title={t('unblock.action')}
        label={t('unblock.label', { name: person.name })}
        busy={busy}
        onPress={ask}
      />
    </PanelRow>
  );
};

const BlockedPeopleScreen = () => {
  const t = useWords('moderation.blocked');
  const query = useBlockedPeople();
  const people = query.data ?? [];
  return (
    <Page fixed title={t('title')}>
      <LongList
        joined
        data={people}
        onRefresh={query.refetch}
        header={people.length > 0 ? <Text tone="inkSoft">{t('hint')}</Text> : null}
        renderItem={({ item, index }) => (
          <PanelSlice first={index === 0} last={index === people.length - 1}>
            <BlockedRow key={item.id} person={item} />
          </PanelSlice>
        )}
        empty={
          <Loaded query={query}>
            {() => <Empty icon="account-cancel-outline" title={t('empty')} hint={t('emptyHint')} />}
          </Loaded>
        }
      />
    </Page>
  );
};

export default BlockedPeopleScreen;
