import 'react-native-get-random-values';
import { SERVER_URL } from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { connectServer } from './src/services/connectServer';
import { createAdapters } from './src/services/native';

const services = { ...connectServer(SERVER_URL), storage: AsyncStorage, ...createAdapters() };

const Kettlehour = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Kettlehour);
