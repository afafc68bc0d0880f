import { create } from 'zustand';
import { personStore } from './keptStore';

/** The chosen box, and the member or coach mode. */
export const usePlace = personStore('place', { boxId: null, mode: 'member' });

export const useDestination = create(() => ({ route: null }));

/** Opens a screen or tab from anywhere, after moving to `place` ({boxId?, mode?}). */
export const openScreen = (name, params, place) => {
  if (place) usePlace.setState(place);
  useDestination.setState({ route: { name, params } });
};
