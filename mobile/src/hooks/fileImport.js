import { fileTooLarge, MAX_FILE_BYTES } from '@kettlehour/rules/files/limits';
import { useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { isRetryable } from '../api/failures';
import i18n from '../i18n';
import { useServices } from '../services/ServicesContext';
import { toast } from '../stores/messages';
import { useWrite } from './server';

/**
 * The steps of an import: `pick` a file, see its `preview`, `choose` what the file leaves open, and `confirm`.
 * Each step sends the file with the `choices` so far through `upload(api, form)`. Meanwhile `busy` is "preview" or
 * "confirm", and `sent` runs from 0 to 1. An `error` comes with `retry` where that may help. The options are `useWrite`'s.
 */
export const useFileImport = (upload, options) => {
  const { api, files } = useServices();
  const write = useWrite(upload, options);
  const [state, setState] = useState({ choices: {} });
  const lastStep = useRef();

  const take = async (step, { file, choices, preview }) => {
    const mine = (lastStep.current = newId());
    const update = (changes) => lastStep.current === mine && setState((before) => ({ ...before, ...changes }));
    const form = { ...choices, file, onProgress: (sent) => update({ sent }) };
    setState({ file, choices, preview, step, busy: step, sent: 0 });
    try {
      if (file.size > MAX_FILE_BYTES) throw fileTooLarge();
      if (step === 'confirm') await write.send(form);
      else update({ preview: await upload(api, { ...form, preview: true }) });
      update({ busy: undefined });
    } catch (error) {
      // A preview of other choices must not be confirmed.
      update({ busy: undefined, error, ...(step === 'preview' && { preview: undefined }) });
    }
  };

  const pick = async () => {
    const { outcome, ...file } = await files.pick();
    if (outcome === 'unavailable' || outcome === 'empty') toast.failure(i18n.t(`files.${outcome}`));
    // The id tells a repeat of this import from that of another file with the same name.
    if (outcome === 'picked') await take('preview', { file: { ...file, id: newId() }, choices: {} });
  };

  return {
    ...state,
    pick,
    choose: (changes) => take('preview', { ...state, choices: { ...state.choices, ...changes } }),
    confirm: () => take('confirm', state),
    retry: state.error && isRetryable(state.error) ? () => take(state.step, state) : undefined,
  };
};
