import { useNavigation } from '@react-navigation/native';
import { ActionButton, Icon, toast } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { reportFailure } from '../../../src/hooks/server';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { periodText } from '../../../src/utils/membershipText';
import DeskRow from './DeskRow';
import { planAndPrice } from './renewalText';
import UndoButton from './UndoButton';

/** `onTick` is given while several are being ticked. */
const DueRow = ({ row, due, isTicked, onTick }) => {
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const today = useBoxToday();
  const { member, end, classesLeft, renewal, isRenewable, isRequested, isBusy } = row;
  const names = { name: member.name, plan: row.name };

  if (renewal) {
    const when = renewal.end ? t('renewals.until', { day: formats.date(renewal.end) }) : t('renewals.renewed');
    return (
      <DeskRow member={member} what={planAndPrice(renewal)} when={when} tone="positive">
        {!onTick && <UndoButton renewal={renewal} member={member} onDone={() => due.forget(row)} />}
      </DeskRow>
    );
  }

  const hasEnded = end !== null && end < today;
  const facts = {
    member,
    what: isRenewable ? planAndPrice(row) : row.name,
    when: joinWithDots(
      end && periodText({ phase: hasEnded ? 'expired' : 'active', end }, today, formats),
      !hasEnded && classesLeft !== null && t('memberships.left', { left: classesLeft }),
      isRequested && t('renewals.requested'),
    ),
    tone: hasEnded || classesLeft === 0 ? 'danger' : 'waiting',
  };

  if (onTick && isRenewable) {
    return (
      <DeskRow {...facts} role="checkbox" aria-checked={isTicked} onPress={onTick}>
        <Icon
          name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          tone={isTicked ? 'highlight' : 'inkFaint'}
        />
      </DeskRow>
    );
  }

  const handlePaid = () =>
    due.renew(row).then(
      () => toast.success(t('renewals.done', names)),
      (error) => reportFailure(error, handlePaid),
    );
  const button = isRenewable
    ? { title: t('renewals.paid'), label: t('renewals.paidLabel', names), busy: isBusy, onPress: handlePaid }
    : {
        kind: 'soft',
        title: t('renewals.choosePlan'),
        label: t('renewals.choosePlanLabel', names),
        onPress: () => navigation.navigate('AdminPerson', { userId: member.id }),
      };
  return <DeskRow {...facts}>{!onTick && <ActionButton small {...button} />}</DeskRow>;
};

export default DueRow;
