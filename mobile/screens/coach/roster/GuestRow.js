import { personInput } from '@kettlehour/rules/inputs/people';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { Field, Panel, PanelRow } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const GuestRow = ({ typed, onAdd }) => {
  const t = useWords();
  // One id, so that a double tap adds one guest.
  const [id] = useState(() => newId());
  const { data: name, error } = personInput.shape.name.safeParse(typed);
  if (error) return <Field error={error.issues[0].message} />;
  return (
    <Panel>
      <PanelRow
        icon="account-plus-outline"
        title={t('people.guest.add', { name })}
        detail={t('people.guest.hint')}
        chevron={false}
        onPress={() => onAdd({ id, name, photoUrl: null, isNewGuest: true })}
      />
    </Panel>
  );
};

export default GuestRow;
