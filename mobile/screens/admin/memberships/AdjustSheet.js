import { adjustInput } from '@kettlehour/rules/inputs/memberships';
import { isCounted, isLive, movedRenewals } from '@kettlehour/rules/memberships';
import { openPauses } from '@kettlehour/rules/pauses';
import { badInput } from '@kettlehour/rules/refusal';
import { useState } from 'react';
import { ActionButton, Row, Sheet, SubmitButton, Text } from '../../../components';
import { useEditForm } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useBoxToday } from '../../../src/hooks/me';
import { useAdjust, useEnd, usePersonMemberships } from '../../../src/hooks/memberships';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { datesText } from '../../../src/utils/membershipText';
import OpenPause from './OpenPause';
import PauseForm, { usePauseForm } from './PauseForm';
import PeriodFields from './PeriodFields';

/** `memberships` are all that this member has. */
const AdjustSheet = ({ membership, memberships, noAccount, onOpenDetail, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  const { id, name, status, start, end, classesLeft, reserved } = membership;
  const counted = isCounted(membership);
  useReadAgain(usePersonMemberships(membership.userId));
  const adjust = useAdjust(id);
  const ending = useEnd(id);
  const confirm = useConfirm(status, reserved);
  const [pausing, setPausing] = useState(false);
  const pauseForm = usePauseForm(membership, noAccount, onClose);

  const current = { start, end, note: '', ...(counted && { classesLeft: String(classesLeft) }) };
  const save = ({ note, ...period }) => {
    if (Object.keys(period).length === 0) throw badInput({ note: t('memberships.manage.reasonAlone') });
    return adjust.send({ ...period, note });
  };
  const form = useEditForm(adjustInput, current, { save, onDone: onClose });
  const renewals = movedRenewals(membership, form.watch('end'), memberships, today);
  const effects = [
    renewals.length > 0 &&
      t('memberships.manage.renewalMoves', { count: renewals.length, dates: datesText(renewals[0], formats) }),
    reserved > 0 && t('memberships.manage.shrinkHint'),
  ].filter(Boolean);

  const handleEnd = async () => {
    const question = {
      title: t('memberships.manage.endTitle', { name }),
      message: t('memberships.manage.endMessage', { count: reserved, context: noAccount && 'untold' }),
      yes: t('memberships.manage.endYes'),
    };
    if ((await confirm(question)) && (await ending.run())) onClose();
  };

  if (pausing) {
    return (
      <Sheet title={t('memberships.pause.title', { name })} dirty={pauseForm.dirty} onClose={onClose}>
        <PauseForm form={pauseForm} membership={membership} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} dirty={form.dirty} onClose={onClose}>
      {openPauses(membership, today).map((pause) => (
        <OpenPause key={pause.id} membershipId={id} pause={pause} noAccount={noAccount} disabled={form.dirty} />
      ))}
      <PeriodFields
        form={form}
        counted={counted}
        isTold={!noAccount && isLive(membership, today)}
        balanceHint={reserved > 0 ? t('memberships.manage.reservedHint', { count: reserved }) : undefined}
      />
      {effects.length > 0 && (
        <Text variant="detail" tone="waiting">
          {effects.join(' ')}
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
        {classesLeft !== 0 && (
          <ActionButton
            small
            grow
            kind="plain"
            title={t('memberships.pause.open')}
            disabled={form.dirty}
            onPress={() => setPausing(true)}
          />
        )}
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
