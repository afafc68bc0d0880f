import { chooseFile } from './files.js';

export const photos = {
  pick: async (source) => {
    const file = await chooseFile({ accept: 'image/*', ...(source === 'camera' && { capture: 'environment' }) });
    return file ? { outcome: 'picked', uri: URL.createObjectURL(file), upload: file } : { outcome: 'cancelled' };
  },
};
