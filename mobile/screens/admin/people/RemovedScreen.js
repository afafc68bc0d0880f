import { dateIn } from '@kettlehour/rules/time';
import { ActionButton, Avatar, Empty, Loaded, LongList, PanelRow, PanelSlice, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useLetBack, useRemovedPeople } from '../../../src/hooks/people';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';

const RemovedRow = ({ person }) => {
  const t = useWords('admin.removed');
  const formats = useFormats();
  const { box } = useMe();
  const letBack = useLetBack();
  return (
    <PanelRow
      picture={<Avatar person={person} />}
      title={person.name}
      detail={
        <>
          <Text variant="detail" tone="inkSoft" lines={1}>
            {person.email}
          </Text>
          <Text variant="meta" tone="inkFaint">
            {t('on', { date: formats.date(dateIn(person.removedAt, box.timeZone)) })}
          </Text>
        </>
      }
    >
      <ActionButton
        small
        kind="soft"
        title={t('letBack')}
        label={t('letBackLabel', { name: person.name })}
        busy={letBack.busy}
        onPress={() => letBack.run(person)}
      />
    </PanelRow>
  );
};

const RemovedScreen = () => {
  const t = useWords('admin.removed');
  const removed = useRemovedPeople();
  return (
    <Page fixed title={t('title')}>
      <Loaded query={removed} padded>
        {(people) => (
          <LongList
            joined
            data={people}
            pages={removed}
            onRefresh={removed.refetch}
            header={
              people.length > 0 ? (
                <Text variant="detail" tone="inkSoft">
                  {t('hint')}
                </Text>
              ) : null
            }
            empty={<Empty icon="account-check-outline" title={t('empty')} hint={t('emptyHint')} />}
            renderItem={({ item, index }) => (
              <PanelSlice first={index === 0} last={index === people.length - 1}>
                <RemovedRow key={item.id} person={item} />
              </PanelSlice>
            )}
          />
        )}
      </Loaded>
    </Page>
  );
};

export default RemovedScreen;
