import { registerRootComponent } from 'expo';
import { App } from '../src/root/App';
import './preview/browserCompatibility';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import './preview/preview.css';
import { simulateFontScale } from './preview/simulateFontScale';

const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
if (fontScale > 0) simulateFontScale(fontScale);

void createPreviewAdapters().then((adapters) => registerRootComponent(() => <App adapters={adapters} />));
