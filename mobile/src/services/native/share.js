import { Platform, Share as TextShare } from 'react-native';
import Share from 'react-native-share';

// btoa takes one byte a character, so the text becomes its UTF-8 bytes first.
const toBase64 = (text) => btoa(unescape(encodeURIComponent(text)));

// Android can hand out only what is in the internal cache.
const FROM_CACHE = { useInternalStorage: true };

// To the name of a single `url`, Android adds the extension itself.
const attachImage = (url, fileName) => ({
  url,
  type: 'image/png',
  filename: Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
  ...FROM_CACHE,
});

// Names in a list are used as they are, whether or not the phone knows the type.
const attachText = (text, type, fileName) => ({
  urls: [`data:${type};base64,${toBase64(text)}`],
  filenames: [fileName],
  ...FROM_CACHE,
});

export const share = async ({ message, image, json, csv, fileName }) => {
  // On an iPhone the library can also close the sheet that a link is shared from, behind React's back.
  if (Platform.OS === 'ios' && !fileName) return (await TextShare.share({ message })).action === TextShare.sharedAction;

  const { success } = await Share.open({
    failOnCancel: false,
    ...(message && { message }),
    ...(image && attachImage(image, fileName)),
    ...(json && attachText(json, 'application/json', fileName)),
    ...(csv && attachText(csv, 'text/csv', fileName)),
  });
  return success;
};
