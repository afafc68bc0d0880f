export const photos = {
  pick: (source) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      if (source === 'camera') input.setAttribute('capture', 'environment');
      input.addEventListener('cancel', () => resolve({ outcome: 'cancelled' }));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve(file ? { outcome: 'picked', uri: URL.createObjectURL(file), upload: file } : { outcome: 'cancelled' });
      });
      input.click();
    }),
};
