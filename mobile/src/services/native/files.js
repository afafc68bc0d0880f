import { MAX_FILE_BYTES } from '@kettlehour/rules/files/limits';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';

const pickAndCopy = async () => {
  // Any type: apps label a CSV file in too many ways, and the server goes by what is in it.
  const [{ uri, name, size }] = await pick();
  const fileName = name ?? 'file';
  // It is refused by its size, so a video picked by mistake need not be copied first.
  if (size > MAX_FILE_BYTES) return { outcome: 'picked', name: fileName, size };
  // A file in the cloud has no length to upload by until it is on the phone. Its own name can hold a slash.
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'import' }], destination: 'cachesDirectory' });
  // Android fails a copy of no bytes.
  if (copy.status !== 'success') return { outcome: size === 0 ? 'empty' : 'unavailable' };
  const upload = { uri: copy.localUri, name: fileName, type: 'application/octet-stream' };
  return { outcome: 'picked', name: fileName, size, upload };
};

export const files = {
  pick: () =>
    pickAndCopy().catch(({ code }) => ({
      outcome: [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(code) ? 'cancelled' : 'unavailable',
    })),
};
