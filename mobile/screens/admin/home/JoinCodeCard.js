import { StyleSheet } from 'react-native';
import { ActionButton, Column, HeroCard, Text, useIsNarrow } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const JoinCodeCard = ({ code, onInvite }) => {
  const t = useWords();
  const isNarrow = useIsNarrow(360);
  return (
    <HeroCard role="group" aria-label={t('admin.code.title')} style={styles.card}>
      <Column>
        <Text variant="caps" tone="onHeroSoft">
          {t('admin.code.title')}
        </Text>
        <Text variant="figure" tone="onHero" size={isNarrow ? 32 : 40} selectable style={styles.code}>
          {code}
        </Text>
      </Column>
      <ActionButton
        small
        kind="onHero"
        icon="share-variant-outline"
        title={t('admin.code.invite')}
        onPress={onInvite}
      />
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  code: { letterSpacing: 2, marginBottom: -4 },
});

export default JoinCodeCard;
