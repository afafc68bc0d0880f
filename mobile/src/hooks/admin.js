import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useChangeMyBoxes, useMe } from './me';
import { useRead, useWrite } from './server';

export const useOverview = () => {
  const { box } = useMe();
  return useRead(['admin', box.id, 'overview'], (api) => api.admin.overview(box.id));
};

const useBoxWrite = (call, outcome) => {
  const { box } = useMe();
  const changeMyBoxes = useChangeMyBoxes();
  return useWrite((api, input) => api.boxes[call](box.id, input), {
    refreshes: ['me', 'boxInfo', 'schedule', 'class', 'calendar'],
    onDone: (saved) => {
      changeMyBoxes((boxes) => boxes.map((mine) => (mine.id === saved.id ? saved : mine)));
      toast.success(i18n.t(outcome));
    },
  });
};

export const useChangeBox = () => useBoxWrite('change', 'admin.box.saved');

export const useReplaceJoinCode = () => useBoxWrite('replaceJoinCode', 'admin.code.replaced');
