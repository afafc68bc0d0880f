import App from '../../mobile/App.js';
import { connectServer } from '../../mobile/src/services/connectServer.js';
import { browserServices } from './standins/index.js';
import { openTabStorage } from './tabStorage.js';

const [storage] = await Promise.all([openTabStorage(), ...[...document.fonts].map((font) => font.load())]);
const services = { ...connectServer(window.location.origin), storage, ...browserServices };

const Phone = () => <App services={services} />;

export default Phone;
