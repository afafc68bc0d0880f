import { ActionButton, Column, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { discardWrite } from '../../../src/stores/outbox';
import { reportQueued } from '../../../src/stores/reportQueued';
import { themedStyles } from '../../../src/theme';

/** Asks about a walk-in whose `write` the server refused, because no membership pays for this class. */
const UnpaidWalkIn = ({ write: { id, data, reason }, move }) => {
  const t = useWords();
  const styles = useStyles();
  const { athlete } = data;

  const handleLetIn = async () => {
    const writeId = await move({ athlete }, 'checked_in', { owing: true });
    if (writeId) reportQueued([writeId], t('coach.walkIn.added', { name: athlete.name }));
  };

  return (
    <Column role="alert" gap={8} style={styles.banner}>
      <Text variant="cardTitle">{reason}</Text>
      <Row>
        <ActionButton small kind="plain" title={t('common.sync.discard')} onPress={() => discardWrite(id)} />
        <ActionButton small grow title={t('renewals.owing.letIn')} onPress={handleLetIn} />
      </Row>
    </Column>
  );
};

const useStyles = themedStyles(({ tints, space }) => ({
  banner: { paddingHorizontal: space.page, paddingVertical: 12, backgroundColor: tints.waiting.soft },
}));

export default UnpaidWalkIn;
