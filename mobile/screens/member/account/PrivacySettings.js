import { Card, Heading, Panel, ToggleRow } from '../../../components';
import { useMe, useSetOptIns } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import Choice from './Choice';

const OptIn = ({ name, ...look }) => {
  const t = useWords();
  const { box } = useMe();
  const { run, busy, input } = useSetOptIns();
  return (
    <ToggleRow
      {...look}
      title={t(`account.settings.${name}`)}
      detail={t(`account.settings.${name}Hint`)}
      value={(busy ? input : box)[name]}
      onChange={(value) => run({ [name]: value })}
    />
  );
};

const Division = () => {
  const t = useWords();
  const { box } = useMe();
  const { run, busy, input } = useSetOptIns();
  return (
    <Choice
      label={t('account.settings.division')}
      hint={t('account.settings.divisionHint')}
      titles={{ ...t('common.divisions', { returnObjects: true }), '': t('account.settings.noDivision') }}
      value={(busy ? input : box).division ?? ''}
      onChange={(division) => run({ division: division || null })}
    />
  );
};

const PrivacySettings = () => {
  const t = useWords();
  const { box } = useMe();
  return (
    <>
      <Heading variant="caps" title={t('account.settings.privacy', { name: box.name })} />
      <Panel>
        <OptIn name="leaderboardOptIn" icon="podium" tone="highlight" />
        <OptIn name="monthlyOptIn" icon="trophy-outline" tone="waiting" />
      </Panel>
      <Card>
        <Division />
      </Card>
    </>
  );
};

export default PrivacySettings;
