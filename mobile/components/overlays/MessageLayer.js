import { useEffect } from 'react';
import { create } from 'zustand';
import { dismissQuestion, useMessages } from '../../src/stores/messages';
import Dialog from './Dialog';
import Overlay from './Overlay';
import Toast from './Toast';
import useToastLife from './useToastLife';

const useLayers = create(() => ({ ids: [] }));

// With no message to show, a sheet's coming and going redraws nothing.
const useShowsMessage = (id, message) => useLayers(({ ids }) => Boolean(message) && ids[0] === id);

export const useIsAsking = (id) => {
  const question = useMessages((messages) => messages.question);
  return useShowsMessage(id, question);
};

/** A sheet covers the app's own layer, so each has one more, and only the newest draws. */
const MessageLayer = ({ id = 'app', inSheet }) => {
  const { toast, question } = useMessages();
  const isShown = useShowsMessage(id, toast ?? question);
  useToastLife(inSheet ? null : toast);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [id, ...ids] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isShown) return null;
  return (
    <>
      {toast && <Toast shown={toast} inSheet={inSheet} />}
      {question && inSheet && <Dialog {...question} />}
      {question && !inSheet && (
        <Overlay title={question.title} onBack={dismissQuestion}>
          <Dialog {...question} />
        </Overlay>
      )}
    </>
  );
};

export default MessageLayer;
