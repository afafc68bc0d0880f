import { useState } from 'react';
import { Linking, View } from 'react-native';
import { Avatar, Icon, Panel, PanelRow, Sheet, Spinner, Tap, Text, toast } from '../../../components';
import { useSetPhoto } from '../../../src/hooks/account';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';
import { themedStyles } from '../../../src/theme';

const ProfilePhoto = () => {
  const t = useWords();
  const styles = useStyles();
  const { photos } = useServices();
  const { user } = useMe();
  const setPhoto = useSetPhoto();
  const [choosing, setChoosing] = useState(false);

  const save = (upload) => {
    setChoosing(false);
    setPhoto.run(upload);
  };

  // The sheet stays open meanwhile: an iPhone cannot present its picker from a sheet that is closing.
  const handlePick = async (source) => {
    const { outcome, upload } = await photos.pick(source);
    if (outcome === 'picked') save(upload);
    if (outcome === 'unavailable') toast.failure(t('account.photo.unavailable'));
    if (outcome === 'denied') {
      toast.failure(t('account.photo.denied'), {
        title: t('account.photo.allow'),
        onPress: () => Linking.openSettings(),
      });
    }
  };

  return (
    <>
      <Tap label={t('account.photo.change')} aria-busy={setPhoto.busy} onPress={() => setChoosing(true)}>
        <Avatar person={user} size={96} />
        <View style={styles.badge}>
          {setPhoto.busy ? <Spinner tone="onFill" /> : <Icon name="camera-outline" size={17} tone="onFill" />}
        </View>
      </Tap>
      {choosing && (
        <Sheet title={t('account.photo.title')} onClose={() => setChoosing(false)}>
          <Text tone="inkSoft">{t('account.photo.hint')}</Text>
          <Panel>
            <PanelRow icon="image-outline" title={t('account.photo.gallery')} onPress={() => handlePick('gallery')} />
            <PanelRow icon="camera-outline" title={t('account.photo.camera')} onPress={() => handlePick('camera')} />
            {user.photoUrl && (
              <PanelRow
                icon="trash-can-outline"
                tone="danger"
                title={t('account.photo.remove')}
                chevron={false}
                onPress={() => save()}
              />
            )}
          </Panel>
        </Sheet>
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -10,
    bottom: -4,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 3,
    borderColor: colors.canvas,
    backgroundColor: colors.brand,
  },
}));

export default ProfilePhoto;
