import { Platform } from 'react-native';
import Share from 'react-native-share';

// btoa takes one byte a character, so the others become JSON's own escapes.
const escapeForJson = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
const toDataUri = (json) => `data:application/json;base64,${btoa(json.replace(/[\u0080-\uffff]/g, escapeForJson))}`;

const attach = (url, type, fileName) => ({
  url,
  type,
  // Android adds the extension itself, and can hand out only what is in the internal cache.
  filename: Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
  useInternalStorage: true,
});

export const share = async ({ message, image, json, fileName }) => {
  const { success } = await Share.open({
    failOnCancel: false,
    ...(message && { message }),
    ...(image && attach(image, 'image/png', fileName)),
    ...(json && attach(toDataUri(json), 'application/json', fileName)),
  });
  return success;
};
