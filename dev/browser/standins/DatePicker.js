import { useState } from 'react';
import { Modal } from 'react-native';
import { useTheme } from '../../../mobile/src/theme/index.js';
import './DatePicker.css';

const DatePicker = ({ mode, title, value, min, max, onPick, onCancel }) => {
  const { dark, colors } = useTheme();
  const [picked, setPicked] = useState(value ?? '');
  const tokens = Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));

  const handleSubmit = (event) => {
    event.preventDefault();
    onPick(picked);
  };

  // React sends a portal's events on to its owner, which may be the button that opened this.
  const handleClick = (event) => {
    event.stopPropagation();
    if (event.target === event.currentTarget) onCancel();
  };

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div
        className="date-picker"
        style={{ ...tokens, colorScheme: dark ? 'dark' : 'light' }}
        onClick={handleClick}
        onKeyDown={(event) => event.stopPropagation()}
      >
        <form onSubmit={handleSubmit}>
          <h2>{title}</h2>
          <input
            autoFocus
            required
            aria-label={mode === 'date' ? 'Date' : 'Time'}
            type={mode}
            min={min}
            max={max}
            value={picked}
            onChange={(event) => setPicked(event.target.value)}
          />
          <button type="button" onClick={() => onCancel()}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </form>
      </div>
    </Modal>
  );
};

export default DatePicker;
