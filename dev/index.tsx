import { registerRootComponent } from 'expo';
import { App } from '../src/root/App';
import './preview/browserCompatibility';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import './preview/preview.css';

void createPreviewAdapters().then((adapters) => registerRootComponent(() => <App adapters={adapters} />));
