import { useContext, useImperativeHandle, useRef } from 'react';
import Column from '../basics/Column';
import Text from '../basics/Text';
import { ScrollerContext } from '../surfaces/Scroller';

const HEADROOM = 16;

/** A label over a control, with its error or hint beneath. With a form field's `ref`, a mistake scrolls it into view. */
const Field = ({ ref, label, hint, error, children }) => {
  const scroller = useContext(ScrollerContext);
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({
    focus: () => {
      const page = scroller?.current;
      if (page) frame.current?.measureLayout(page.getInnerViewRef(), (_x, y) => page.scrollTo({ y: y - HEADROOM }));
    },
  }));
  return (
    <Column ref={frame} collapsable={false} gap={5}>
      {label && (
        <Text variant="label" tone="inkSoft">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error ?? hint) && (
        <Text role={error && 'alert'} variant="detail" tone={error ? 'danger' : 'inkFaint'}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
};

export default Field;
