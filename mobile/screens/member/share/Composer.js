import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, Empty, Row, Segments, toast } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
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
  const t = useWords();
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

/** The `subject` holds a class's `podium` and `result`, or a month's `champion`. Nothing is sent while it `isChecking`. */
const Composer = ({ subject, firstStyle, isChecking }) => {
  const t = useWords();
  const formats = useFormats();
  const { capture, share, crashReports } = useServices();
  const { bottom } = useSafeAreaInsets();
  const offered = stylesOf(subject);
  const [chosenStyle, setStyle] = useState(firstStyle);
  const [design, setDesign] = useState('violet');
  const [sending, setSending] = useState(false);
  const photo = useCardPhoto();
  const card = useRef(null);

  if (offered.length === 0) {
    return (
      <Page title={t('share.title')}>
        <Empty icon="eye-off-outline" tone="inkSoft" title={t('share.gone')} hint={t('share.goneHint')} />
      </Page>
    );
  }

  const style = offered.includes(chosenStyle) ? chosenStyle : offered[0];
  const content = cardContent(style, subject, formats);

  const handleShare = async () => {
    setSending(true);
    try {
      const image = await capture(card.current, IMAGE_SIZE);
      await share({ image, fileName: `kettlehour-${style}-${subject.date ?? subject.month}.png` });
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
          busy={sending || isChecking || photo.loading}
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

export default Composer;
