import { Linking, Platform } from 'react-native';
import { ActionButton, Callout, Card, Loaded, Row, Sheet, Text, toast } from '../../../components';
import { useCalendarLink } from '../../../src/hooks/calendar';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';

const Address = ({ url }) => {
  const t = useWords();
  const { share } = useServices();
  // Android's calendars open no webcal link.
  const canOpen = Platform.OS === 'ios';
  const handleOpen = () =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() => toast.failure(t('calendar.link.noApp')));
  const handleShare = () => share({ message: url }).catch(() => toast.failure(t('calendar.link.notShared')));
  return (
    <>
      <Card>
        <Text variant="caps" tone="inkFaint">
          {t('calendar.link.yours')}
        </Text>
        <Text selectable variant="detail">
          {url}
        </Text>
      </Card>
      {canOpen && <ActionButton icon="calendar-export" title={t('calendar.link.open')} onPress={handleOpen} />}
      <ActionButton
        kind={canOpen ? 'soft' : 'main'}
        icon="share-variant-outline"
        title={t('calendar.link.share')}
        onPress={handleShare}
      />
      {!canOpen && (
        <Callout tone="brand" icon="laptop" title={t('calendar.link.google')} detail={t('calendar.link.googleHint')} />
      )}
    </>
  );
};

/** Both ways of ending a link ask first, since the calendars that use it stop for good. */
const EndButton = ({ way, write, kind }) => {
  const t = useWords();
  const words = `calendar.link.${way}`;
  const confirm = useConfirm();
  const handlePress = async () => {
    const question = { title: t(`${words}.title`), message: t('calendar.link.stops'), yes: t(`${words}.yes`) };
    if ((await confirm(question)) && (await write.run())) toast.success(t(`${words}.told`));
  };
  return <ActionButton small grow kind={kind} title={t(`${words}.action`)} busy={write.busy} onPress={handlePress} />;
};

const SubscribeSheet = ({ onClose }) => {
  const t = useWords();
  const { query, replace, remove } = useCalendarLink();
  return (
    <Sheet title={t('calendar.link.title')} onClose={onClose}>
      <Text tone="inkSoft">{t('calendar.link.about')}</Text>
      <Loaded query={query} rows={1}>
        {({ id, url }) =>
          id ? (
            <>
              {url ? (
                <Address url={url} />
              ) : (
                <Callout
                  tone="positive"
                  icon="link-variant"
                  title={t('calendar.link.elsewhere')}
                  detail={t('calendar.link.elsewhereHint')}
                />
              )}
              <Text variant="detail" tone="inkSoft">
                {t('calendar.link.private')}
              </Text>
              <Row>
                <EndButton way="replace" write={replace} kind="plain" />
                <EndButton way="remove" write={remove} kind="danger" />
              </Row>
            </>
          ) : (
            <ActionButton title={t('calendar.link.create')} busy={replace.busy} onPress={() => replace.run()} />
          )
        }
      </Loaded>
    </Sheet>
  );
};

export default SubscribeSheet;
