import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// Both limits and a quality under 1 make iOS turn HEIC into real JPEG.
const OPTIONS = { mediaType: 'photo', maxWidth: 2560, maxHeight: 2560, quality: 0.8 };

const GALLERY_CLOSING_MS = 700;

// An iPhone's gallery answers while it still slides away. A sheet that closed then would stay, and freeze the app.
const launchGallery = async (options) => {
  const answer = await launchImageLibrary(options);
  if (Platform.OS === 'ios' && answer.assets) await new Promise((closed) => setTimeout(closed, GALLERY_CLOSING_MS));
  return answer;
};

let isPicking = false;

export const photos = {
  pick: async (source) => {
    // The library keeps one callback, and a second answer to it crashes an iPhone.
    if (isPicking) return { outcome: 'cancelled' };
    isPicking = true;
    const launch = source === 'camera' ? launchCamera : launchGallery;
    const { didCancel, errorCode, assets } = await launch(OPTIONS).finally(() => (isPicking = false));
    if (didCancel) return { outcome: 'cancelled' };
    if (errorCode === 'permission') return { outcome: 'denied' };
    if (!assets?.[0]?.uri) return { outcome: 'unavailable' };

    const [{ uri, fileName, type }] = assets;
    return {
      outcome: 'picked',
      uri,
      upload: { uri, name: fileName, type: type === 'image/jpg' ? 'image/jpeg' : type },
    };
  },
};
