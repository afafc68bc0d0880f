import { useState } from 'react';
import { ActionButton, Icon, Panel, PanelRow, Sheet, Tap, Text } from '../../../components';
import { useRefusedWrites } from '../../../src/hooks/outbox';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { discardWrite } from '../../../src/stores/outbox';
import { themedStyles } from '../../../src/theme';

const Refusals = ({ entries }) => {
  const t = useWords();
  const confirm = useConfirm();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const title = t('common.sync.refusedCount', { count: entries.length });
  const handleDiscard = async (entry) => {
    const question = { title: t('common.sync.discardTitle'), message: entry.title, yes: t('common.sync.discard') };
    if (await confirm(question)) discardWrite(entry.id);
  };
  return (
    <>
      <Tap onPress={() => setOpen(true)} style={styles.banner}>
        <Icon name="cloud-alert-outline" size={18} tone="danger" />
        <Text variant="label" tone="danger" grow>
          {title}
        </Text>
        <Text variant="action">{t('common.sync.review')}</Text>
      </Tap>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text tone="inkSoft">{t('common.sync.refusedHint')}</Text>
          <Panel>
            {entries.map((entry) => (
              <PanelRow key={entry.id} title={entry.title} detail={entry.reason}>
                <ActionButton
                  small
                  kind="danger"
                  title={t('common.sync.discard')}
                  onPress={() => handleDiscard(entry)}
                />
              </PanelRow>
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
};

const RefusedBanner = () => {
  const entries = useRefusedWrites();
  return entries.length > 0 && <Refusals entries={entries} />;
};

const useStyles = themedStyles(({ tints, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: space.page,
    backgroundColor: tints.danger.soft,
  },
}));

export default RefusedBanner;
