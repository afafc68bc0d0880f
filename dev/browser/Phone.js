import { useState } from 'react';
import App from '../../mobile/App.js';
import { connectServer } from '../../mobile/src/services/connectServer.js';
import { browserServices } from './standins/index.js';

const Phone = ({ storage }) => {
  const [services] = useState(() => ({ ...connectServer(window.location.origin), storage, ...browserServices }));
  return <App services={services} />;
};

export default Phone;
