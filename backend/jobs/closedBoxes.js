import { clearClosedBox, tellOfClosing } from '../services/closedBoxes.js';

export default {
  tellOfClosing: { run: ({ payload, write }) => write((tx) => tellOfClosing(tx, payload)) },
  clearClosedBox: { run: ({ payload: { boxId }, write }) => write((tx) => clearClosedBox(tx, boxId), [boxId]) },
};
