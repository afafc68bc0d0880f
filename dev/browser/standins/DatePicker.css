.date-picker {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: rgb(0 0 0 / 50%);

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 10px;
    width: 280px;
    padding: 24px;
    border-radius: 24px;
    background: var(--surface);
  }

  h2 {
    grid-column: span 2;
    margin: 0;
    color: var(--ink);
    font: 20px Inter-ExtraBold;
  }

  input {
    grid-column: span 2;
    box-sizing: border-box;
    width: 100%;
    height: 52px;
    padding: 0 14px;
    border: 1.5px solid var(--fieldLine);
    border-radius: 14px;
    outline: none;
    background: var(--field);
    color: var(--ink);
    font: 17px Inter-SemiBold;

    &:focus-within {
      border-color: var(--highlight);
    }
  }

  button {
    height: 48px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: none;
    color: var(--ink);
    font: 15px Inter-Bold;
    cursor: pointer;

    &[type='submit'] {
      border: none;
      background: var(--brand);
      color: var(--onFill);
    }

    &:active {
      opacity: 0.7;
    }

    &:focus-visible {
      outline: 2px solid var(--highlight);
      outline-offset: 2px;
    }
  }
}
