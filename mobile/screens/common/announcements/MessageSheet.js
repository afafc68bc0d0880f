import { MAX_SHOWN_DAYS } from '@kettlehour/rules/announcements';
import {
  boxAnnouncementInput,
  classAnnouncementInput,
  MAX_ANNOUNCEMENT_LENGTH,
} from '@kettlehour/rules/inputs/announcements';
import { addDays } from '@kettlehour/rules/time';
import { DateField, Loaded, Panel, Sheet, SubmitButton, Text, TextField, ToggleRow } from '../../../components';
import { useReach, useSendAnnouncement } from '../../../src/hooks/announcements';
import { useInputForm } from '../../../src/hooks/forms';
import { useBoxToday } from '../../../src/hooks/me';
import { usePeopleWithoutAccount } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import Untold from '../people/Untold';

const UntoldInBox = () => {
  const t = useWords();
  const count = usePeopleWithoutAccount().length;
  return count > 0 && ` ${t('people.untold.count', { count })}`;
};

const MessageSheet = ({ audience, onClose, children }) => {
  const t = useWords('announcements');
  const today = useBoxToday();
  const to = audience.sessionId ? 'class' : 'box';
  const reach = useReach(audience);
  const { send } = useSendAnnouncement(audience);
  const form = useInputForm(
    to === 'box' ? boxAnnouncementInput : classAnnouncementInput,
    { text: '', email: false, until: null },
    (values) => send(values).then(onClose),
  );
  const { text, email } = form.watch();

  return (
    <Sheet title={t(`${to}.title`)} dirty={form.dirty} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={t('form.text')}
        hint={t('form.length', { length: text.length, most: MAX_ANNOUNCEMENT_LENGTH })}
        multiline
      />
      {to === 'box' && (
        <DateField
          form={form}
          name="until"
          label={t('form.until')}
          placeholder={t('form.inboxOnly')}
          min={today}
          max={addDays(today, MAX_SHOWN_DAYS)}
          optional
        />
      )}
      <Panel>
        <ToggleRow
          icon="email-outline"
          title={t('form.email')}
          value={email}
          onChange={(value) => form.setValue('email', value)}
        />
      </Panel>
      <Loaded query={reach} rows={1}>
        {({ people, muted, untold }) => (
          <>
            <Text variant="detail" tone="inkSoft">
              {t(`${to}.who`)}
              {muted > 0 && ` ${t('form.muted', { count: muted })}`}
              {to === 'box' && <UntoldInBox />}
            </Text>
            {untold && <Untold people={untold} />}
            <SubmitButton
              form={form}
              title={t(people === 0 ? `${to}.nobody` : 'form.send', { count: people })}
              disabled={people === 0 && to === 'class'}
            />
          </>
        )}
      </Loaded>
      {children}
    </Sheet>
  );
};

export default MessageSheet;
