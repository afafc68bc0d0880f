import { Heading, Icon, Panel, PanelRow } from '../../../components';
import { usePageLinks } from '../../../src/hooks/webPages';
import { useWords } from '../../../src/i18n/words';

const ICONS = {
  privacy: 'shield-lock-outline',
  terms: 'file-document-outline',
  'delete-account': 'account-question-outline',
};

const LegalSettings = () => {
  const t = useWords();
  const linkTo = usePageLinks();
  return (
    <>
      <Heading variant="caps" title={t('legal.title')} />
      <Panel>
        {Object.entries(ICONS).map(([page, icon]) => (
          <PanelRow
            key={page}
            icon={icon}
            tone="inkSoft"
            title={t(`legal.pages.${page}`)}
            chevron={false}
            {...linkTo(page)}
          >
            <Icon name="open-in-new" size={18} />
          </PanelRow>
        ))}
      </Panel>
    </>
  );
};

export default LegalSettings;
