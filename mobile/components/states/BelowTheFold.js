import { Children, startTransition, useEffect, useState } from 'react';

/**
 * Mounts the children `after` the first few once the rest of the screen shows, and so again for each new `subject`.
 * They must start beneath its edge.
 */
const BelowTheFold = ({ after = 0, subject = null, children }) => {
  const [shown, setShown] = useState();
  useEffect(() => startTransition(() => setShown(subject)), [subject]);
  return Children.toArray(children).slice(0, shown === subject ? undefined : after);
};

export default BelowTheFold;
