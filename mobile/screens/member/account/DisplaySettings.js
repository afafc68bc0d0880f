import { Card, Heading } from '../../../components';
import { useEditProfile } from '../../../src/hooks/account';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { useAppearance } from '../../../src/stores/appearance';
import Choice from './Choice';

const DisplaySettings = () => {
  const t = useWords();
  const { user } = useMe();
  const { theme } = useAppearance();
  const { run, busy, input } = useEditProfile();

  return (
    <>
      <Heading variant="caps" title={t('account.settings.display')} />
      <Card>
        <Choice
          label={t('account.settings.weights')}
          titles={t('account.settings.units', { returnObjects: true })}
          value={(busy ? input : user).weightUnit}
          onChange={(weightUnit) => run({ weightUnit })}
        />
        <Choice
          label={t('account.settings.theme')}
          titles={t('account.settings.themes', { returnObjects: true })}
          value={theme}
          onChange={(picked) => useAppearance.setState({ theme: picked })}
        />
      </Card>
    </>
  );
};

export default DisplaySettings;
