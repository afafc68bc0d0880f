import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * The place of a screen's one banner. `children` is given a function to call once that is answered. The next banner
 * then waits for the next visit, so it never lands under the finger that answered this one.
 */
const BannerSlot = ({ children }) => {
  const [isAnswered, setAnswered] = useState(false);
  useFocusEffect(useCallback(() => () => setAnswered(false), []));
  return isAnswered ? null : children(() => setAnswered(true));
};

export default BannerSlot;
