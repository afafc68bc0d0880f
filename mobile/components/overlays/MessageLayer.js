import { useEffect } from 'react';
import { create } from 'zustand';
import { dismissQuestion, useMessages } from '../../src/stores/messages';
import Dialog from './Dialog';
import Overlay from './Overlay';
import Toast from './Toast';

const useLayers = create(() => ({ ids: [] }));

export const useIsNewestLayer = (id) => useLayers(({ ids }) => ids[0] === id);

/** A sheet covers the app's own layer, so each has one more, and only the newest draws. */
const MessageLayer = ({ id = 'app', inSheet }) => {
  const isNewest = useIsNewestLayer(id);
  const { toast, question } = useMessages();

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [id, ...ids] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isNewest) return null;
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
