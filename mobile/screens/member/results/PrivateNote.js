import { ActionButton, Callout, Icon } from '../../../components';
import { useSetOptIns } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

/** Shown while `optIn`, one of the box's two, is off. */
const PrivateNote = ({ box, optIn, title, hint, onJoined }) => {
  const t = useWords();
  const setOptIns = useSetOptIns(box);
  if (box[optIn]) return null;
  return (
    <Callout
      tone="inkSoft"
      picture={<Icon name="eye-off-outline" />}
      title={title ?? t('results.board.private')}
      detail={hint}
    >
      <ActionButton
        small
        title={t('results.board.join')}
        busy={setOptIns.busy}
        onPress={async () => (await setOptIns.run({ [optIn]: true })) && onJoined?.()}
      />
    </Callout>
  );
};

export default PrivateNote;
