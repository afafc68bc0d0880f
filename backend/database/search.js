import { searchKey } from '@kettlehour/rules/typed';

/** The LIKE pattern for search keys that contain `text`, whose own wildcards stay text. */
export const containing = (text) => `%${searchKey(text).replace(/[\\%_]/g, '\\$&')}%`;

/** A trigram index is read whole for a search without three letters or digits in a row. */
export const suitsTrigrams = (text) => /[\p{L}\p{N}]{3}/u.test(searchKey(text ?? ''));
