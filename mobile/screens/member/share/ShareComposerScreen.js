import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, Row, Segments, toast } from '../../../components';
import { useServices } from '../../../src/services/ServicesContext';
import Page from '../../common/Page';
import { cardContent, stylesOf } from './cardContent';
import CardPreview from './CardPreview';
import { IMAGE_SIZE } from './cardSize';
import DesignChoice from './DesignChoice';
import ShareCard from './ShareCard';
import useCardPhoto from './useCardPhoto';

const SOURCE_ICONS = { gallery: 'image-outline', camera: 'camera-outline' };

const PhotoButtons = ({ photo }) => {
  const { t } = useTranslation();
  if (photo.image) {
    return (
      <ActionButton small kind="plain" icon="image-off-outline" title={t('share.removePhoto')} onPress={photo.remove} />
    );
  }
  return (
    photo.sources.length > 0 && (
      <Row>
        {photo.sources.map((source) => (
          <ActionButton
            key={source}
            small
            grow
            kind="soft"
            icon={SOURCE_ICONS[source]}
            title={t(`share.${source}.pick`)}
            onPress={() => photo.pick(source)}
          />
        ))}
      </Row>
    )
  );
};

/** Fetches nothing: the params hold a class's `podium` and `result`, or a month's `champion`, and the first `style`. */
const ShareComposerScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { capture, share, crashReports } = useServices();
  const { bottom } = useSafeAreaInsets();
  const offered = stylesOf(params);
  const [style, setStyle] = useState(offered.includes(params.style) ? params.style : offered[0]);
  const [design, setDesign] = useState('violet');
  const [sending, setSending] = useState(false);
  const photo = useCardPhoto();
  const card = useRef(null);
  const content = cardContent(style, params);

  const handleShare = async () => {
    setSending(true);
    try {
      const image = await capture(card.current, IMAGE_SIZE);
      await share({ image, fileName: `kettlehour-${style}-${params.date ?? params.month}.png` });
    } catch (error) {
      crashReports.record(error);
      toast.failure(t('share.failed'));
    } finally {
      setSending(false);
    }
  };

  return (
    <Page
      title={t('share.title')}
      footer={
        <ActionButton
          icon="share-variant-outline"
          title={t('share.send')}
          busy={sending || photo.loading}
          onPress={handleShare}
          style={{ marginBottom: bottom }}
        />
      }
    >
      {offered.length > 1 && (
        <Segments
          label={t('share.style')}
          options={offered.map((value) => ({ value, title: t(`share.styles.${value}`) }))}
          value={style}
          onChange={setStyle}
        />
      )}
      <CardPreview label={t('share.preview', { title: content.title, when: content.when, summary: content.summary })}>
        <ShareCard ref={card} design={design} content={content} photo={photo.image} />
      </CardPreview>
      <DesignChoice value={design} onChange={setDesign} />
      <PhotoButtons photo={photo} />
    </Page>
  );
};

export default ShareComposerScreen;
