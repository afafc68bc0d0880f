import { toast } from '../../components';
import i18n from '../i18n';
import { useMe } from './me';
import { useRead, useWrite } from './server';

/** Everyone in the chosen box, for staff. */
export const usePeople = () => {
  const { box } = useMe();
  return useRead(['people', box.id], (api) => api.boxes.people(box.id));
};

const refreshes = ['me', 'people', 'admin', 'boxInfo', 'schedule', 'class'];

/** Takes `{role, successorId?}`. */
export const useSetRole = (person) => {
  const { box } = useMe();
  return useWrite((api, body) => api.boxes.setRole(box.id, person.id, body), {
    refreshes,
    onDone: ({ role }) => toast.success(i18n.t(`admin.person.now.${role}`, { name: person.name })),
  });
};

export const useRemovePerson = (person) => {
  const { box } = useMe();
  return useWrite((api) => api.boxes.removePerson(box.id, person.id), {
    refreshes,
    onDone: () => toast.success(i18n.t('admin.person.removed', { name: person.name })),
  });
};
