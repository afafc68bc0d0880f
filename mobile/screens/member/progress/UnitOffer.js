import { dimensionOf } from '@kettlehour/rules/progress/units';
import { Link, Row, Text, toast } from '../../../components';
import { useEditProfile } from '../../../src/hooks/account';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

/** Offers to make the unit of the `latest` entry the setting, where it is the other weight. */
const UnitOffer = ({ latest }) => {
  const t = useWords();
  const { weightUnit } = useMe().user;
  const { run, busy } = useEditProfile();
  const unit = latest?.unit;
  if (dimensionOf(unit) !== 'mass' || unit === weightUnit) return null;

  const handleSwitch = async () => {
    if (await run({ weightUnit: unit })) toast.success(t('progress.unitOffer.setting', { unit }));
  };

  return (
    <Row gap={12}>
      <Text variant="detail" tone="inkSoft" grow>
        {t('progress.unitOffer.setting', { unit: weightUnit })}
      </Text>
      <Link title={t('progress.unitOffer.switch', { unit })} disabled={busy} onPress={handleSwitch} />
    </Row>
  );
};

export default UnitOffer;
