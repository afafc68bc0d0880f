import { adjustInput } from '@kettlehour/rules/inputs/memberships';
import { isCounted } from '@kettlehour/rules/memberships';
import { useTranslation } from 'react-i18next';
import { ActionButton, confirm, Row, Sheet, SubmitButton, Text } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useAdjust, useEnd } from '../../../src/hooks/memberships';
import PeriodFields from './PeriodFields';

const AdjustSheet = ({ membership, onOpenDetail, onClose }) => {
  const { t } = useTranslation();
  const { id, name, status, start, end, classesLeft, reserved } = membership;
  const counted = isCounted(membership);
  const adjust = useAdjust(id);
  const ending = useEnd(id);

  const defaults = { start, end, ...(counted && { classesLeft: String(classesLeft), note: '' }) };
  const form = useInputForm(adjustInput, defaults, (values) => {
    // Only what was changed is sent, so new dates never undo a check-in made while this was open.
    const changes = Object.entries(values).filter(([key, value]) => value !== membership[key]);
    return adjust.send(Object.fromEntries(changes)).then(onClose);
  });

  const handleEnd = async () => {
    const question = {
      title: t('memberships.manage.endTitle', { name }),
      message: t('memberships.manage.endMessage', { count: reserved }),
      yes: t('memberships.manage.endYes'),
    };
    if ((await confirm(question)) && (await ending.run())) onClose();
  };

  return (
    <Sheet title={name} dirty={form.dirty} onClose={onClose}>
      <PeriodFields
        form={form}
        counted={counted}
        balanceHint={reserved > 0 ? t('memberships.manage.reservedHint', { count: reserved }) : undefined}
      />
      {reserved > 0 && (
        <Text variant="detail" tone="waiting">
          {t('memberships.manage.shrinkHint')}
        </Text>
      )}
      <SubmitButton form={form} title={t('common.save')} />
      <Row>
        <ActionButton
          small
          grow
          kind="plain"
          title={t(counted ? 'memberships.card.usage' : 'memberships.card.details')}
          disabled={form.dirty}
          onPress={onOpenDetail}
        />
        {status === 'active' && (
          <ActionButton
            small
            grow
            kind="danger"
            title={t('memberships.manage.end')}
            busy={ending.busy}
            onPress={handleEnd}
          />
        )}
      </Row>
    </Sheet>
  );
};

export default AdjustSheet;
