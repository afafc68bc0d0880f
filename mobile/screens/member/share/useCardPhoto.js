import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { toast } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';

/** The card's optional photo. A source that the person has denied leaves `sources`. */
const useCardPhoto = () => {
  const t = useWords();
  const { photos } = useServices();
  const [sources, setSources] = useState(['gallery', 'camera']);
  const [uri, setUri] = useState(null);
  const [loading, setLoading] = useState(false);

  const pick = async (source) => {
    const picked = await photos.pick(source);
    if (picked.outcome === 'picked') {
      setUri(picked.uri);
      setLoading(true);
    } else if (picked.outcome === 'denied') {
      setSources((offered) => offered.filter((other) => other !== source));
      toast.info(t(`share.${source}.denied`));
    } else if (picked.outcome === 'unavailable') {
      toast.failure(t(`share.${source}.unavailable`));
    }
  };

  const handleLoadStart = useCallback(() => setLoading(true), []);
  const handleLoad = useCallback(() => setLoading(false), []);
  const handleError = useCallback(() => {
    setUri(null);
    toast.failure(t('share.unreadablePhoto'));
  }, [t]);

  const image = uri && (
    <Image
      testID="card-photo"
      source={{ uri }}
      fadeDuration={0}
      onLoadStart={handleLoadStart}
      onLoad={handleLoad}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );

  return { image, loading: Boolean(uri) && loading, sources, pick, remove: () => setUri(null) };
};

export default useCardPhoto;
