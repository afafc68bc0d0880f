import { Platform } from 'react-native';
import { callUrl, mailUrl } from '../../../src/utils/contactUrls';

export const hasLocation = ({ lat, lng }) => lat != null && lng != null;

const directionsUrl = (box) => {
  const place = hasLocation(box) ? `${box.lat},${box.lng}` : encodeURIComponent(box.address);
  return Platform.OS === 'android' ? `geo:0,0?q=${place}` : `https://maps.apple.com/?daddr=${place}`;
};

/** The ways to reach a box that it has filled in, each with the system link that opens it. */
export const contactLinks = (box) => {
  const { address, phone, email, website } = box;
  return [
    (address || hasLocation(box)) && {
      way: 'directions',
      icon: 'map-marker-outline',
      tone: 'brand',
      url: directionsUrl(box),
    },
    phone && { way: 'call', icon: 'phone-outline', tone: 'positive', detail: phone, url: callUrl(phone) },
    email && {
      way: 'email',
      icon: 'email-outline',
      tone: 'highlight',
      detail: email,
      url: mailUrl(email),
    },
    website && {
      way: 'website',
      icon: 'web',
      tone: 'waiting',
      detail: website.replace(/^https?:\/\/|\/$/g, ''),
      url: website,
    },
  ].filter(Boolean);
};
