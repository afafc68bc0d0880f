import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';

const pickAndCopy = async () => {
  // Any type: apps label a CSV file in too many ways, and the server goes by what is in it.
  const [{ uri, name, size }] = await pick();
  const fileName = name ?? 'file';
  // A file in the cloud has no length to upload by until it is on the phone. Its own name can hold a slash.
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'import' }], destination: 'cachesDirectory' });
  if (copy.status !== 'success') return { outcome: 'unavailable' };
  const upload = { uri: copy.localUri, name: fileName, type: 'application/octet-stream' };
  return { outcome: 'picked', name: fileName, size, upload };
};

export const files = {
  pick: () =>
    pickAndCopy().catch(({ code }) => ({
      outcome: [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(code) ? 'cancelled' : 'unavailable',
    })),
};
