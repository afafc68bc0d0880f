import { useServices } from '../services/ServicesContext';
import { openLink } from '../utils/openLink';

/** `linkTo('terms')` gives the props of a control that opens that page of the server in the browser. */
export const usePageLinks = () => {
  const { serverUrl } = useServices();
  return (page) => ({ role: 'link', onPress: () => openLink(`${serverUrl}/${page}`) });
};
