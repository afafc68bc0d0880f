import { Children, startTransition, useEffect, useState } from 'react';

/** Mounts the children `after` the first few once the rest of the screen shows. They must start beneath its edge. */
const BelowTheFold = ({ after = 0, children }) => {
  const [isDue, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return Children.toArray(children).slice(0, isDue ? undefined : after);
};

export default BelowTheFold;
