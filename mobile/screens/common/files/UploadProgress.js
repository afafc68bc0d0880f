import { Column, Meter, Row, Spinner, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** How much of a file is `sent`, and then that the server is at work on it. */
const UploadProgress = ({ step, sent }) => {
  const t = useWords();
  return (
    <Column gap={6}>
      <Meter share={sent} />
      <Row>
        <Text variant="detail" tone="inkSoft" grow>
          {sent < 1 ? t('files.sending', { percent: Math.floor(sent * 100) }) : t(`files.working.${step}`)}
        </Text>
        <Spinner />
      </Row>
    </Column>
  );
};

export default UploadProgress;
