import { StyleSheet } from 'react-native';
import { Callout, Card, Link, PanelRow } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import FileQuestion, { QUESTIONS } from './FileQuestion';
import UploadProgress from './UploadProgress';

/** The file of a `useFileImport` flow, with its progress, its failure and the questions that it raises. */
const ChosenFile = ({ flow, detail }) => {
  const t = useWords();
  const { file, choices, error, busy } = flow;
  const isAsked = (name) => Boolean(error?.fields?.[name]);
  const questions = Object.keys(QUESTIONS).filter((name) => choices[name] || isAsked(name));
  return (
    <>
      <Card>
        <PanelRow icon="file-table-outline" title={file.name} detail={detail} style={styles.file}>
          <Link
            title={t('files.change')}
            label={t('files.another')}
            disabled={busy === 'confirm'}
            onPress={flow.pick}
          />
        </PanelRow>
        {busy && <UploadProgress step={busy} sent={flow.sent} />}
      </Card>
      {error && !questions.some(isAsked) && (
        <Callout
          role="alert"
          tone="danger"
          icon="alert-circle-outline"
          title={t(`files.failed.${flow.step}`)}
          detail={error.message}
        >
          {flow.retry && <Link title={t('common.retry')} onPress={flow.retry} />}
        </Callout>
      )}
      {questions.map((name) => (
        <FileQuestion
          key={name}
          name={name}
          answer={choices[name]}
          onAnswer={(answer) => busy !== 'confirm' && flow.choose({ [name]: answer })}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({ file: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 } });

export default ChosenFile;
