import { LinkifyIt } from 'linkify-it';
import { StyleSheet } from 'react-native';
import { openLink } from '../../src/utils/openLink';
import Text from './Text';

const WEB_ADDRESS = /https?:\/\/|www\./i;

let linkify;

// A bare "rest.no" is a missing space more often than an address.
const isWebAddress = ({ raw }) => raw.search(WEB_ADDRESS) === 0;

// The library builds large patterns, which most texts have no need of.
const linksIn = (text) => {
  if (!WEB_ADDRESS.test(text)) return [];
  linkify ??= new LinkifyIt({ fuzzyLink: true });
  return (linkify.match(text) ?? []).filter(isWebAddress);
};

/** Someone's text, in which web addresses open. */
const LinkedText = ({ children: text }) => {
  const links = linksIn(text);
  const endOf = (index) => links[index]?.lastIndex ?? 0;
  return (
    <Text>
      {links.flatMap(({ index: start, raw, schema }, index) => [
        text.slice(endOf(index - 1), start),
        <Text
          key={start}
          role="link"
          tone="highlight"
          style={styles.link}
          onPress={() => openLink((schema || 'https://') + raw.slice(schema.length))}
        >
          {raw}
        </Text>,
      ])}
      {text.slice(endOf(links.length - 1))}
    </Text>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

export default LinkedText;
