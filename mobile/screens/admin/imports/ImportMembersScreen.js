import { hasNames } from '@kettlehour/rules/memberImport/columns';
import { useRef } from 'react';
import { ActionButton, Empty, Panel, PanelRow, Text, toast } from '../../../components';
import { useLeaveGuard } from '../../../src/hooks/forms';
import { useMemberImport } from '../../../src/hooks/memberImport';
import { useWords } from '../../../src/i18n/words';
import ChosenFile from '../../common/files/ChosenFile';
import Page from '../../common/Page';
import ImportPreview from './ImportPreview';

const ABOUT = { columns: 'table-account', preview: 'eye-check-outline', quiet: 'email-off-outline' };

const countText = (t, key, { added, memberships }) =>
  t(`memberImport.${key}.${added > 0 ? 'people' : 'memberships'}`, { count: added || memberships });

const Intro = () => {
  const t = useWords();
  return (
    <>
      <Empty icon="account-multiple-plus-outline" title={t('memberImport.intro')} hint={t('memberImport.introHint')} />
      <Panel>
        {Object.entries(ABOUT).map(([name, icon]) => (
          <PanelRow
            key={name}
            icon={icon}
            title={t(`memberImport.about.${name}.title`)}
            detail={t(`memberImport.about.${name}.hint`)}
          />
        ))}
      </Panel>
    </>
  );
};

const ImportMembersScreen = ({ navigation }) => {
  const t = useWords();
  const isDone = useRef(false);
  const flow = useMemberImport((answer) => {
    toast.success(countText(t, 'done', answer));
    isDone.current = true;
    if (navigation.isFocused()) navigation.popTo('AdminPeople');
  });
  const { file, preview, choices, busy, error } = flow;
  useLeaveGuard({ dirty: Boolean(choices.columns ?? choices.plans ?? choices.fills), saving: isDone });

  const renderFooter = () => {
    if (!file) return <ActionButton icon="file-upload-outline" title={t('files.choose')} onPress={flow.pick} />;
    if (!preview || !hasNames(preview.columns)) return null;
    if (error?.code === 'impact_changed') {
      return <ActionButton title={t('memberImport.checkAgain')} onPress={() => flow.choose({})} />;
    }
    return (
      <>
        {preview.skipped.length > 0 && (
          <Text variant="label" tone="waiting" center>
            {t('files.skipped', { count: preview.skipped.length })}
          </Text>
        )}
        <ActionButton
          title={countText(t, 'import', preview)}
          busy={Boolean(busy)}
          disabled={preview.added + preview.memberships === 0}
          onPress={flow.confirm}
        />
      </>
    );
  };

  return (
    <Page title={t('memberImport.title')} footer={renderFooter()}>
      {file ? <ChosenFile flow={flow} /> : <Intro />}
      {preview && <ImportPreview key={file.id} flow={flow} />}
    </Page>
  );
};

export default ImportMembersScreen;
