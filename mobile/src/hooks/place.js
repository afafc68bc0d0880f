import i18n from '../i18n';
import { toast } from '../stores/messages';
import { openScreen } from '../stores/place';
import { useMe, useMoveTo } from './me';

/** Opens a screen in `place` ({boxId?, mode?}). The person chose the screen and not the box, so a new box is named. */
export const useOpenAt = () => {
  const { box, boxes } = useMe();
  const moveTo = useMoveTo();
  return async (place, screen, params) => {
    if (!(await moveTo(place))) return;
    openScreen(screen, params);
    const other = boxes.find(({ id }) => id === place.boxId && id !== box.id);
    if (other) toast.info(i18n.t('auth.boxes.changed', { name: other.name }));
  };
};
