import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useChangeMyBoxes, useMe } from './me';
import { useRead, useWrite } from './server';

export const useOverview = () => {
  const { box } = useMe();
  return useRead(queryKeys.overview(box.id), (api) => api.admin.overview(box.id));
};

const useBoxWrite = (write, outcome) => {
  const { box } = useMe();
  const changeMyBoxes = useChangeMyBoxes();
  return useWrite((api, input) => write(api, box.id, input), {
    refreshes: [SUBJECTS.me, SUBJECTS.boxInfo, SUBJECTS.schedule, SUBJECTS.class, SUBJECTS.calendar],
    onDone: (saved) => {
      changeMyBoxes((boxes) => boxes.map((mine) => (mine.id === saved.id ? saved : mine)));
      toast.success(i18n.t(outcome));
    },
  });
};

export const useChangeBox = () =>
  useBoxWrite((api, boxId, changes) => api.boxes.change(boxId, changes), 'admin.box.saved');

export const useReplaceJoinCode = () =>
  useBoxWrite((api, boxId) => api.boxes.replaceJoinCode(boxId), 'admin.code.replaced');
