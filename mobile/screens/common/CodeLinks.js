import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Link, Row, Text, toast } from '../../components';
import { useWords } from '../../src/i18n/words';

const RESEND_SEC = 60;

const Resend = ({ onResend }) => {
  const t = useWords();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const wait = RESEND_SEC - Math.max(0, Math.round((now - sentAt) / 1000));

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const handleResend = async () => {
    setSentAt(Date.now());
    try {
      await onResend();
      toast.success(t('auth.code.resent'));
    } catch (error) {
      setSentAt(0);
      toast.failure(error.message);
    }
  };

  if (wait <= 0) return <Link title={t('auth.code.resend')} onPress={handleResend} />;
  return (
    <Text size={14} tone="inkFaint">
      {t('auth.code.resendIn', { count: wait })}
    </Text>
  );
};

/** The two ways on when a code has not arrived. */
const CodeLinks = ({ onResend, onChangeAddress }) => {
  const t = useWords();
  return (
    <Row wrap style={styles.links}>
      <Resend onResend={onResend} />
      <Link title={t('auth.code.otherAddress')} onPress={onChangeAddress} />
    </Row>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: 'space-between' } });

export default CodeLinks;
