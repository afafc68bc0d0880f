import { formatCoordinates } from '@kettlehour/rules/coordinates';
import { boxFormInput } from '@kettlehour/rules/inputs/boxes';
import { zoneCity } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  confirm,
  Heading,
  SelectField,
  SubmitButton,
  TextField,
  TimeZoneField,
} from '../../../components';
import { useChangeBox } from '../../../src/hooks/admin';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useMe, useMeQuery } from '../../../src/hooks/me';
import { usePeopleWithoutAccount } from '../../../src/hooks/people';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import PinField from './PinField';

const WINDOW_DAYS = [0, 1, 2, 3, 4, 5, 6, 7, 10, 14, 21, 28, 42];

const valuesOf = (box) => ({
  name: box.name,
  timeZone: box.timeZone,
  bookingWindowDays: box.bookingWindowDays,
  phone: box.phone ?? '',
  email: box.email ?? '',
  website: box.website ?? '',
  address: box.address ?? '',
  location: box.lat == null || box.lng == null ? '' : formatCoordinates(box),
  termsText: box.termsText,
});

const BoxDetailsScreen = ({ navigation }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  useReadAgain(useMeQuery());
  const change = useChangeBox();

  const confirmZone = (city) =>
    confirm({
      title: t('admin.box.zoneTitle', { city }),
      message: t('admin.box.zoneMessage', {
        city,
        time: formats.time('18:00'),
        context: hasUntold ? 'untold' : undefined,
      }),
      yes: t('admin.box.zoneYes'),
      kind: 'main',
    });

  const form = useEditForm(boxFormInput, valuesOf(box), {
    save: async (changes) => {
      if (changes.timeZone && !(await confirmZone(zoneCity(changes.timeZone)))) return false;
      return change.send(changes);
    },
    onDone: navigation.goBack,
  });
  useLeaveGuard(form);
  const hasUntold = usePeopleWithoutAccount({ enabled: form.dirty }).length > 0;

  const windows = [...new Set([null, ...WINDOW_DAYS, box.bookingWindowDays])].map((count) => ({
    value: count,
    title: count === null ? t('admin.box.noLimit') : t('admin.box.daysAhead', { count }),
  }));
  const textField = (name, icon, more) => (
    <TextField form={form} name={name} label={t(`admin.box.${name}`)} icon={icon} {...more} />
  );

  return (
    <Page title={t('admin.box.title')} footer={<SubmitButton form={form} title={t('common.save')} />}>
      {textField('name', 'kettlebell', { keyboard: 'name' })}
      <TimeZoneField form={form} name="timeZone" label={t('admin.box.timeZone')} />
      <SelectField
        form={form}
        name="bookingWindowDays"
        label={t('admin.box.window')}
        icon="calendar-clock-outline"
        options={windows}
      />
      <Heading title={t('admin.box.contact')} />
      {textField('phone', 'phone-outline', { keyboard: 'phone' })}
      {textField('email', 'email-outline', { keyboard: 'email', next: 'website' })}
      {textField('website', 'web', { keyboard: 'url', next: 'address' })}
      <Heading title={t('admin.box.location')} />
      {textField('address', 'map-marker-outline', { keyboard: 'name', next: 'location' })}
      <PinField form={form} />
      <Heading title={t('admin.box.houseRules')} />
      <TextField
        form={form}
        name="termsText"
        label={t('admin.box.terms')}
        placeholder={t('admin.box.termsPlaceholder')}
        hint={t('admin.box.termsHint')}
        multiline
        inputStyle={styles.terms}
      />
      <ActionButton
        small
        kind="danger"
        title={t('admin.box.close')}
        onPress={() => navigation.navigate('CloseBox')}
        style={styles.apart}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ terms: { minHeight: 240 }, apart: { marginTop: 10 } });

export default BoxDetailsScreen;
