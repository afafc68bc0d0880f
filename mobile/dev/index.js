import 'react-native-get-random-values';
import { DEBUG_SERVER_URL } from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, Platform } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { connectServer } from '../src/services/connectServer';
import { createAdapters } from '../src/services/native';
import { createNotifeeGateway } from './notifeeGateway';

// The computer, as an emulator or a simulator sees it.
const LOCAL_SERVER_URL = Platform.select({ android: 'http://10.0.2.2:3000', ios: 'http://localhost:3000' });

const services = {
  ...connectServer(DEBUG_SERVER_URL ?? LOCAL_SERVER_URL),
  storage: AsyncStorage,
  ...createAdapters(),
  push: createNotifeeGateway(),
};

const Kettlehour = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Kettlehour);
