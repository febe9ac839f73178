import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { previewAdapters } from './previewAdapters';
import { serverUrl } from './serverUrl';
import { treatLoopbackAsOnline } from './standIns/connectivity';

treatLoopbackAsOnline();
registerRootComponent(() => <App serverUrl={serverUrl} deviceAdapters={previewAdapters} />);
