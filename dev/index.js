import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { previewAdapters } from './previewAdapters';

// End-to-end tests set the global, because their server has its own port.
const serverUrl = window.EVENKEEL_SERVER_URL ?? `http://${window.location.hostname}:8000`;

registerRootComponent(() => <App serverUrl={serverUrl} deviceAdapters={previewAdapters} />);
