import { Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { type } from '../../../src/theme/type';

/** A large `start`, or a span to `end`. AM and PM are half the size, so that a small phone has room for them. */
const TimeFigure = ({ start, end, timeZone, size, ...text }) => {
  const formats = useFormats();
  const renderTime = (instant) => {
    const [digits, period] = formats.timeIn(instant, timeZone).split(' ');
    if (!period) return digits;
    return (
      <>
        {digits}
        <Text
          variant="figure"
          style={{ fontSize: (size ?? type.figure.fontSize) / 2, lineHeight: undefined }}
          {...text}
        >
          {` ${period}`}
        </Text>
      </>
    );
  };
  return (
    <Text variant="figure" size={size} {...text}>
      {renderTime(start)}
      {end && <> – {renderTime(end)}</>}
    </Text>
  );
};

export default TimeFigure;
