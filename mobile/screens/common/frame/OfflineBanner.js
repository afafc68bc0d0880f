import { Icon, Row, Text } from '../../../components';
import { useOnline } from '../../../src/hooks/server';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';

const OfflineBanner = ({ note }) => {
  const t = useWords();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" gap={6} style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} tone="onHero" />
      <Text variant="action" size={12} tone="onHero">
        {t('common.offline.title')}
      </Text>
      <Text variant="meta" tone="onHero" grow>
        {note ?? t('common.offline.note')}
      </Text>
    </Row>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  banner: { paddingHorizontal: space.page, paddingVertical: 8, backgroundColor: colors.banner },
}));

export default OfflineBanner;
