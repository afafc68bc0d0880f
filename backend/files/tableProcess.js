import { answerWith } from './answerWith.js';
import { readTable } from './readTable.js';

await answerWith(readTable);
