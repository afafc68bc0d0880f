import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// Both limits and a quality under 1 make iOS turn HEIC into real JPEG.
const OPTIONS = { mediaType: 'photo', maxWidth: 2560, maxHeight: 2560, quality: 0.8 };

export const photos = {
  pick: async (source) => {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launch(OPTIONS);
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
