import { daysBetween } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Row, useIsNarrow } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useSetContacted } from '../../../src/hooks/reports';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { callUrl, mailUrl } from '../../../src/utils/contactUrls';
import { openLink } from '../../../src/utils/openLink';
import { firstNameOf } from '../../../src/utils/personText';
import DeskRow from '../renewals/DeskRow';
import PhoneSheet from './PhoneSheet';

const call = (phone) => openLink(callUrl(phone));

const SlippingRow = ({ member }) => {
  const t = useWords();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const today = useBoxToday();
  const isNarrow = useIsNarrow();
  const setContacted = useSetContacted(member);
  const [isAskingPhone, setAskingPhone] = useState(false);
  const { id, name, phone, email, usual, lately, lastVisit, contacted } = member;

  const action = (key, icon) => {
    const title = t(`reports.slipping.${key}`);
    return {
      small: true,
      title,
      label: t('reports.slipping.actionLabel', { action: title, name }),
      icon: !isNarrow && icon,
      style: styles.action,
    };
  };
  const contactedText = ({ date, by }) =>
    t(date === today ? 'reports.slipping.contactedToday' : 'reports.slipping.contactedOn', {
      day: formats.dayMonth(date),
      name: firstNameOf(by),
    });

  return (
    <>
      <DeskRow
        chevron
        member={member}
        what={t(lately > 0 ? 'reports.slipping.rates' : 'reports.slipping.stopped', { usual, lately })}
        when={contacted ? contactedText(contacted) : t('coach.athletes.last', { count: daysBetween(lastVisit, today) })}
        tone={contacted ? 'positive' : 'waiting'}
        onPress={() => navigate('AdminPerson', { userId: id })}
      />
      <Row gap={6} wrap style={styles.actions}>
        <ActionButton
          kind="plain"
          {...action('call', phone ? 'phone-outline' : 'phone-plus-outline')}
          onPress={() => (phone ? call(phone) : setAskingPhone(true))}
        />
        {email && (
          <ActionButton kind="plain" {...action('email', 'email-outline')} onPress={() => openLink(mailUrl(email))} />
        )}
        <ActionButton
          {...(contacted ? action('undo', 'undo') : action('contacted', 'check'))}
          kind={contacted ? 'plain' : 'soft'}
          busy={setContacted.busy}
          onPress={() => setContacted.run(!contacted)}
        />
      </Row>
      {isAskingPhone && <PhoneSheet member={member} onSaved={call} onClose={() => setAskingPhone(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingBottom: 12 },
  action: { flexGrow: 1 },
});

export default SlippingRow;
