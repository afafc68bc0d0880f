/** The File that the person chooses, or undefined. */
export const chooseFile = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.addEventListener('cancel', () => resolve());
    input.addEventListener('change', () => resolve(input.files[0]));
    input.click();
  });

export const files = {
  pick: async () => {
    const file = await chooseFile({ accept: '.csv,.tsv,.txt,.xlsx' });
    return file ? { outcome: 'picked', name: file.name, size: file.size, upload: file } : { outcome: 'cancelled' };
  },
};
