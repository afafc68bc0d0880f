import { StyleSheet, View } from 'react-native';
import { Link, Row, Text } from '../../components';
import { usePageLinks } from '../../src/hooks/webPages';
import { useWords } from '../../src/i18n/words';

const TermsNote = () => {
  const t = useWords();
  const linkTo = usePageLinks();
  return (
    <View>
      <Text variant="detail" tone="inkSoft" center>
        {t('legal.accepts')}
      </Text>
      <Row gap={0} wrap style={styles.links}>
        {['terms', 'privacy'].map((page) => (
          <Link key={page} title={t(`legal.pages.${page}`)} style={styles.link} {...linkTo(page)} />
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: 'center' }, link: { paddingHorizontal: 10 } });

export default TermsNote;
