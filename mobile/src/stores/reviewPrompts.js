import { personStore } from './keptStore';

/** By box, the class whose review prompt was last dismissed. */
export const useDismissedPrompts = personStore('reviewPrompts', {});
