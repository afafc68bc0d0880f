import { Modal } from 'react-native';

const ANY_WAY_UP = ['portrait', 'landscape'];

/** Covers the whole app. An iPhone can leave one stuck on screen if another opens or closes at the same moment. */
const Overlay = ({ title, onBack, children }) => (
  <Modal transparent aria-label={title} supportedOrientations={ANY_WAY_UP} onRequestClose={onBack}>
    {children}
  </Modal>
);

export default Overlay;
