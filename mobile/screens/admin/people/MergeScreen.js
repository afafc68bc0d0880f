import { searchWords } from '@kettlehour/rules/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionButton,
  Avatar,
  Heading,
  Link,
  Loaded,
  Panel,
  PanelRow,
  StatusPill,
  Text,
  useIsNarrow,
} from '../../../components';
import { useMerge, useMergeImpact } from '../../../src/hooks/addedPeople';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import MergeImpact from '../../common/people/MergeImpact';
import PersonPicker from '../../common/people/PersonPicker';

const Preview = ({ from, into, onBack }) => {
  const t = useWords('people.merge');
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { user, box } = useMe();
  const query = useMergeImpact(from, into);
  const merge = useMerge(from, into);
  const isTold = !into.noAccount && into.id !== user.id;

  // The screen beneath is that of the person who is now gone.
  const handleMerge = async ({ token }) => (await merge.run(token)) && navigation.pop(2);

  return (
    <>
      <Panel>
        <PanelRow
          picture={!isNarrow && <Avatar person={from} />}
          title={from.name}
          detail={t('noAccount')}
          pill={<StatusPill tone="inkSoft" title={t('goes')} />}
        />
        <PanelRow
          picture={!isNarrow && <Avatar person={into} />}
          title={into.name}
          detail={into.noAccount ? t('noAccount') : into.email}
          pill={<StatusPill tone="positive" title={t('stays')} />}
        />
      </Panel>
      <Loaded query={query} rows={2}>
        {(impact) => (
          <>
            <MergeImpact impact={impact} keeper={into} timeZone={box.timeZone} />
            <Text variant="detail" tone="inkSoft">
              {t('final')} {isTold && t('told', { name: into.name })}
            </Text>
            <ActionButton title={t('title')} busy={merge.busy} onPress={() => handleMerge(impact)} />
          </>
        )}
      </Loaded>
      <Link title={t('other')} onPress={onBack} />
    </>
  );
};

const MergeScreen = ({ route }) => {
  const t = useWords('people.merge');
  const { box } = useMe();
  const { from } = route.params;
  const [into, setInto] = useState(null);

  const words = searchWords(from.name);
  const likeliestFirst = (people) =>
    people
      .filter(({ id }) => id !== from.id)
      .map((person) => ({ person, shared: searchWords(person.name).filter((word) => words.includes(word)).length }))
      .sort((one, other) => other.shared - one.shared)
      .map(({ person }) => person);

  return (
    <Page title={t('title')}>
      {into ? (
        <Preview from={from} into={into} onBack={() => setInto(null)} />
      ) : (
        <>
          <Heading title={t('who', { name: from.name })} />
          <Text tone="inkSoft">{t('whoHint')}</Text>
          <PersonPicker boxId={box.id} narrow={likeliestFirst} onPick={setInto} />
        </>
      )}
    </Page>
  );
};

export default MergeScreen;
