import { StyleSheet } from 'react-native';
import { Callout, Column } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import Untold from '../people/Untold';

/** The details of a confirmation. `isAgain` says that the admin has agreed to an impact that was overtaken. */
const ImpactList = ({ isAgain, untold, children }) => {
  const t = useWords();
  return (
    <Column gap={14} style={styles.list}>
      {isAgain && (
        <Callout icon="autorenew" title={t('admin.impact.again.title')} detail={t('admin.impact.again.detail')} />
      )}
      {untold && <Untold people={untold} />}
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({ list: { marginTop: 14 } });

export default ImpactList;
