// In memory, a file is CSV text.

/** What the app's file picker gives. */
export const pickedFile = (text, name = 'export.csv') => ({ outcome: 'picked', name, size: text.length, upload: text });

/** A test client's FormData, as the app hands over a file and its fields. */
export const formParts = async (form) => {
  const { file, ...body } = Object.fromEntries(form);
  return { body, file: pickedFile(await file.text(), file.name) };
};
