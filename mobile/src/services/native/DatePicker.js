import moment from 'moment';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useFormats } from '../../i18n/formats';
import { useTheme } from '../../theme';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const DISPLAYS_ON_IOS = { date: 'inline', time: 'spinner' };
// Only Android has is24Hour. An iPhone's wheel takes its clock from a locale.
const CLOCK_LOCALES = { '24h': 'en_GB', '12h': 'en_US' };

// A clock change skips some times of its day, but never noon and nothing on this day.
const atNoon = (date) => moment(`${date}T12:00`);
const onPlainDay = (time) => moment(`2024-06-15T${time}`);

const toDate = (mode, value) => (value ? (mode === 'date' ? atNoon(value) : onPlainDay(value)).toDate() : new Date());

const DatePicker = ({ mode, title, value, min, max, onPick, onCancel }) => {
  const { dark, colors } = useTheme();
  const { clock } = useFormats();
  // Android's dialog starts over when its date changes, and keeps the handlers that it opened with.
  const [date] = useState(() => toDate(mode, value));
  const handlers = useRef();
  useEffect(() => {
    handlers.current = { onPick, onCancel };
  });

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={date}
      minimumDate={mode === 'date' && min ? atNoon(min).startOf('day').toDate() : undefined}
      maximumDate={mode === 'date' && max ? atNoon(max).endOf('day').toDate() : undefined}
      display={Platform.OS === 'ios' ? DISPLAYS_ON_IOS[mode] : 'default'}
      is24Hour={clock === '24h'}
      locale={mode === 'time' ? CLOCK_LOCALES[clock] : undefined}
      modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
      accessibilityLabel={title}
      isDarkModeEnabled={dark}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={colors.highlight}
      buttonTextColorIOS={colors.highlight}
      onConfirm={(picked) => handlers.current.onPick(moment(picked).format(FORMATS[mode]))}
      onCancel={() => handlers.current.onCancel()}
    />
  );
};

export default DatePicker;
