import { create } from 'zustand';

export const usePersonMenu = create(() => ({ chosen: null }));

export const closePersonMenu = () => usePersonMenu.setState({ chosen: null });

/**
 * The `onPress` that opens the menu of a `person`, unless they are me or gone. It is no hook, so that a list's rows
 * subscribe to nothing. `where` has the `cardId` that they were met on, or the `boxId` if that may not be the chosen box.
 */
export const personMenuOpener = (person, me, where) =>
  person && person.id !== me.id ? () => usePersonMenu.setState({ chosen: { person, ...where } }) : undefined;
