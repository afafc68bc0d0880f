import { View } from 'react-native';
import {
  BelowTheFold,
  Column,
  Heading,
  HeroCard,
  Loaded,
  Mark,
  Panel,
  PanelRow,
  Text,
  useIsNarrow,
} from '../../../components';
import { useBoxInfo } from '../../../src/hooks/account';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';
import { themedStyles } from '../../../src/theme';
import { foreignZone } from '../../../src/utils/dateText';
import { openLink } from '../../../src/utils/openLink';
import Page from '../../common/Page';
import CoachCard from '../schedule/CoachCard';
import { contactLinks, hasLocation } from './contactLinks';

const SCREENFUL = 6;

const BoxInfoScreen = ({ navigation }) => {
  const t = useWords();
  const isNarrow = useIsNarrow();
  const formats = useFormats();
  const styles = useStyles();
  const { BoxMap } = useServices().views;
  const { box } = useMe();
  const now = useNow();
  const info = useBoxInfo();
  const links = contactLinks(box);
  const city = foreignZone(now, box.timeZone);

  return (
    <Page title={t('boxInfo.title')} onRefresh={info.refetch}>
      <HeroCard style={styles.hero}>
        <Column grow gap={4}>
          <Text role="heading" variant="title" tone="onHero">
            {box.name}
          </Text>
          {Boolean(box.address) && (
            <Text tone="onHeroSoft" selectable>
              {box.address}
            </Text>
          )}
          {city && (
            <Text variant="label" tone="onHeroSoft">
              {t('boxInfo.localTime', { time: formats.timeIn(now, box.timeZone), city })}
            </Text>
          )}
        </Column>
        <View aria-hidden>
          <Mark size={56} />
        </View>
      </HeroCard>
      {BoxMap && hasLocation(box) && (
        <BoxMap lat={box.lat} lng={box.lng} title={t('boxInfo.map', { name: box.name })} style={styles.map} />
      )}
      <Panel>
        {links.map(({ way, url, detail, ...look }) => (
          <PanelRow
            key={way}
            role="link"
            {...look}
            title={t(`boxInfo.${way}`)}
            detail={
              <Text variant="detail" tone="inkSoft" maxFontSizeMultiplier={1.3}>
                {detail ?? t('boxInfo.openMaps')}
              </Text>
            }
            chevron={!isNarrow}
            onPress={() => openLink(url)}
          />
        ))}
        {links.length === 0 && (
          <PanelRow
            icon="phone-off-outline"
            tone="inkSoft"
            title={t('boxInfo.noContact')}
            detail={t('boxInfo.noContactHint')}
          />
        )}
        <PanelRow
          icon="file-document-outline"
          tone="inkSoft"
          title={t('memberships.terms.title')}
          detail={t('boxInfo.termsHint')}
          onPress={() => navigation.navigate('Terms')}
        />
      </Panel>
      <Heading title={t('boxInfo.instructors')} />
      <Loaded query={info} rows={3}>
        {({ instructors }) => (
          <BelowTheFold after={SCREENFUL}>
            {instructors.map((coach) => (
              <CoachCard key={coach.id} coach={coach} />
            ))}
          </BelowTheFold>
        )}
      </Loaded>
    </Page>
  );
};

const useStyles = themedStyles(({ radii }) => ({
  hero: { flexDirection: 'row', alignItems: 'center', paddingVertical: 20 },
  map: { height: 170, borderRadius: radii.panel, overflow: 'hidden' },
}));

export default BoxInfoScreen;
