export { buildPreview as default } from '../../support/browser.js';
