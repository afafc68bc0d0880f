import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Panel, PanelRow, Sheet, Spinner } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useBlock, useBlockedPeople, useUnblock } from '../../../src/hooks/moderation';
import { useWords } from '../../../src/i18n/words';
import { closePersonMenu, usePersonMenu } from '../../../src/stores/personMenu';
import { onDemand } from '../../../src/utils/onDemand';

const FlagSheet = onDemand(() => import('./FlagSheet'));

// A blocked coach still shows on their classes.
const BlockRow = ({ person }) => {
  const t = useWords();
  const isBlocked = useBlockedPeople().data?.some(({ id }) => id === person.id);
  const way = isBlocked ? 'unblock' : 'block';
  const { ask, busy } = { block: useBlock(person), unblock: useUnblock(person) }[way];
  return (
    <PanelRow
      icon="account-cancel-outline"
      tone={isBlocked ? 'inkSoft' : 'danger'}
      title={t(`moderation.${way}.action`)}
      detail={t(`moderation.${way}.hint`)}
      meaning={way}
      chevron={false}
      disabled={busy}
      onPress={async () => (await ask()) && closePersonMenu()}
    >
      {busy && <Spinner />}
    </PanelRow>
  );
};

const Menu = ({ person, cardId, boxId }) => {
  const t = useWords();
  const { box } = useMe();
  const [isReporting, setReporting] = useState(false);
  return (
    <Sheet title={person.name} onClose={closePersonMenu}>
      <Avatar person={person} size={88} style={styles.face} />
      <Panel>
        <PanelRow
          icon="flag-outline"
          tone="waiting"
          title={t('moderation.report.action')}
          detail={t('moderation.report.hint')}
          onPress={() => setReporting(true)}
        />
        <BlockRow person={person} />
      </Panel>
      {isReporting && (
        <FlagSheet person={person} cardId={cardId} boxId={boxId ?? box.id} onClose={() => setReporting(false)} />
      )}
    </Sheet>
  );
};

/** The one sheet for reporting and blocking, which `personMenuOpener` opens from any screen. */
const PersonMenu = () => {
  const { chosen } = usePersonMenu();
  useEffect(() => closePersonMenu, []);
  return chosen && <Menu {...chosen} />;
};

const styles = StyleSheet.create({ face: { alignSelf: 'center', marginBottom: 4 } });

export default PersonMenu;
