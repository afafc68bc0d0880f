import { Card, Column, IconButton, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { callUrl } from '../../../src/utils/contactUrls';
import { openLink } from '../../../src/utils/openLink';

/** Whom staff must tell themselves, since they have no account. */
const Untold = ({ people }) => {
  const t = useWords('people.untold');
  return (
    <Card tone="waiting">
      <Column gap={1}>
        <Text variant="cardTitle">{t('title')}</Text>
        <Text variant="detail" tone="inkSoft">
          {t('count', { count: people.length })}
        </Text>
      </Column>
      {people.map(({ id, name, phone }) => (
        <Row key={id}>
          <Column grow gap={0}>
            <Text variant="label">{name}</Text>
            {phone && (
              <Text variant="meta" tone="inkSoft" selectable>
                {phone}
              </Text>
            )}
          </Column>
          {phone && (
            <IconButton
              icon="phone-outline"
              size={20}
              tone="highlight"
              label={t('call', { name })}
              onPress={() => openLink(callUrl(phone))}
            />
          )}
        </Row>
      ))}
    </Card>
  );
};

export default Untold;
