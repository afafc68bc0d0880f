import { isStaff } from '@kettlehour/rules/roles';
import { useState } from 'react';
import { ActionButton, Panel, Sheet, Text, ToggleRow } from '../../../components';
import { useRemovePerson } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';

const RemoveSheet = ({ person, onRemoved, onClose }) => {
  const t = useWords('admin.person');
  const removal = useRemovePerson(person);
  const [replaceJoinCode, setReplaceJoinCode] = useState(false);

  return (
    <Sheet title={t('removeTitle', { name: person.name })} onClose={onClose}>
      {person.noAccount ? (
        <Text tone="inkSoft">{t('removeForGood')}</Text>
      ) : (
        <>
          <Text tone="inkSoft">{t('removeMessage', { context: isStaff(person.role) ? 'staff' : undefined })}</Text>
          <Text tone="inkSoft">{t('removeBar')}</Text>
          <Panel>
            <ToggleRow
              title={t('replaceCode')}
              detail={t('replaceCodeHint')}
              value={replaceJoinCode}
              onChange={setReplaceJoinCode}
            />
          </Panel>
        </>
      )}
      <ActionButton
        kind="danger"
        title={t('removeYes')}
        busy={removal.busy}
        onPress={async () => (await removal.run({ replaceJoinCode })) && onRemoved()}
      />
    </Sheet>
  );
};

export default RemoveSheet;
