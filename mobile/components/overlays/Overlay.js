import { Modal } from 'react-native';
import { ScrollerContext } from '../surfaces/Scroller';

const ANY_WAY_UP = ['portrait', 'landscape'];

/** Covers the whole app. An iPhone can leave one stuck on screen if another opens or closes at the same moment. */
const Overlay = ({ title, onBack, children }) => (
  <Modal transparent aria-label={title} supportedOrientations={ANY_WAY_UP} onRequestClose={onBack}>
    <ScrollerContext value={null}>{children}</ScrollerContext>
  </Modal>
);

export default Overlay;
