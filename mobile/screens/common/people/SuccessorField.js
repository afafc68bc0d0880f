import { isStaff } from '@kettlehour/rules/roles';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Field, Loaded, Panel, PickerBox, SearchBox, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePeopleSearch } from '../../../src/hooks/people';
import PersonRow from './PersonRow';
import SearchOutcome from './SearchOutcome';

const MOST_SHOWN = 5;

const Candidates = ({ boxId, onPick }) => {
  const { t } = useTranslation();
  const { user } = useMe();
  const [query, setQuery] = useState('');
  const { current, lapsed, found } = usePeopleSearch(boxId, query, { withLapsed: true });
  const others = found.filter(({ id }) => id !== user.id).sort((a, b) => isStaff(b.role) - isStaff(a.role));

  return (
    <Column gap={8}>
      <SearchBox label={t('admin.people.search')} value={query} onChange={setQuery} />
      <Loaded query={current}>
        {() => (
          <>
            {others.length > 0 && (
              <Panel>
                {others.slice(0, MOST_SHOWN).map((person) => (
                  <PersonRow
                    key={person.id}
                    person={person}
                    detail={person.email}
                    chevron={false}
                    onPress={() => onPick(person)}
                  />
                ))}
              </Panel>
            )}
            {others.length > MOST_SHOWN ? (
              <Text variant="detail" tone="inkFaint" center>
                {t('admin.people.more')}
              </Text>
            ) : (
              <SearchOutcome lapsed={lapsed} isSearch={query !== ''} isEmpty={others.length === 0} />
            )}
          </>
        )}
      </Loaded>
    </Column>
  );
};

/** Picks the next admin of `boxId` from anyone else who belongs to it, staff first. */
const SuccessorField = ({ form, name, boxId }) => {
  const { t } = useTranslation();
  // The chosen name goes with this field, so the id must not stay behind in the form.
  const { field, fieldState } = useController({ control: form.control, name, shouldUnregister: true });
  const [chosen, setChosen] = useState(null);
  const [picking, setPicking] = useState(false);
  const label = t('admin.person.successor');
  const handlePick = (person) => {
    setPicking(false);
    setChosen(person);
    field.onChange(person.id);
  };
  return (
    <Field ref={field.ref} label={label} error={fieldState.error?.message}>
      {picking ? (
        <Candidates boxId={boxId} onPick={handlePick} />
      ) : (
        <PickerBox
          label={label}
          icon="shield-crown-outline"
          text={chosen?.name}
          invalid={fieldState.invalid}
          onPress={() => setPicking(true)}
        />
      )}
    </Field>
  );
};

export default SuccessorField;
