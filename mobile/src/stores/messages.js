import { useEffect } from 'react';
import { create } from 'zustand';
import i18n from '../i18n';

export const useMessages = create(() => ({ toast: null, question: null }));

const toastIn = (tone, icon) => (message, action, detail) =>
  useMessages.setState({ toast: { tone, icon, message, action, detail } });

/** One line from the top, with an optional action {title, onPress} and a `detail` beneath it. */
export const toast = {
  success: toastIn('positive', 'check-circle'),
  info: toastIn('highlight', 'information'),
  failure: toastIn('danger', 'alert-circle'),
  hide: () => useMessages.setState({ toast: null }),
};

export const dismissQuestion = () => useMessages.getState().question?.answer(false);

/** Asks {title, message, details?, yes, no?, kind?} in the app's dialog. Resolves to true for yes. See also `useConfirm`. */
export const confirm = (question) =>
  new Promise((resolve) => {
    dismissQuestion();
    const answer = (agreed) => {
      useMessages.setState({ question: null });
      resolve(agreed);
    };
    useMessages.setState({ question: { ...question, answer } });
  });

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.unsaved.title'),
    message: i18n.t('common.unsaved.message'),
    yes: i18n.t('common.unsaved.discard'),
    no: i18n.t('common.unsaved.keep'),
  });

let formsWithEdits = 0;

export const useUnsavedEdits = (dirty) =>
  useEffect(() => {
    if (!dirty) return undefined;
    formsWithEdits += 1;
    return () => void (formsWithEdits -= 1);
  }, [dirty]);

/** Whether every open screen and sheet may be closed. It asks if any holds unsaved edits. */
export const confirmCloseAll = async () => formsWithEdits === 0 || confirmDiscard();
