import { startTransition, useEffect, useState } from 'react';

/** Mounts its children once the rest of the screen shows. Only for what starts beneath the edge of the screen. */
const BelowTheFold = ({ children }) => {
  const [isDue, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return isDue && children;
};

export default BelowTheFold;
