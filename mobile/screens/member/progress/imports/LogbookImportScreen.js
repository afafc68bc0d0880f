import { ActionButton, Empty, toast } from '../../../../components';
import { useLogbookImport } from '../../../../src/hooks/logbookImports';
import { useWords } from '../../../../src/i18n/words';
import ChosenFile from '../../../common/files/ChosenFile';
import Page from '../../../common/Page';
import ImportPreview from './ImportPreview';
import PastImports from './PastImports';

const LogbookImportScreen = ({ navigation }) => {
  const t = useWords();
  const flow = useLogbookImport(({ added }) => {
    toast.success(t('progress.import.done', { count: added }));
    if (navigation.isFocused()) navigation.goBack();
  });
  const { file, preview, busy } = flow;

  const confirm = preview?.added > 0 && (
    <ActionButton
      title={t('progress.import.confirm', { count: preview.added })}
      busy={busy === 'confirm'}
      disabled={busy === 'preview'}
      onPress={flow.confirm}
    />
  );
  return (
    <Page title={t('progress.import.title')} footer={confirm}>
      {file ? (
        <ChosenFile flow={flow} detail={preview && t('progress.import.from', preview)} />
      ) : (
        <Empty
          icon="notebook-plus-outline"
          title={t('progress.import.intro')}
          hint={t('progress.import.introHint')}
          action={{ title: t('files.choose'), icon: 'file-table-outline', onPress: flow.pick }}
        />
      )}
      {preview && <ImportPreview preview={preview} />}
      {!file && <PastImports />}
    </Page>
  );
};

export default LogbookImportScreen;
