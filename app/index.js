import { registerRootComponent } from 'expo';
import App from './src/app/App';
import { sendWaitingWork } from './src/app/sendWaitingWork';
import { runInBackground } from './src/native/background';

runInBackground(sendWaitingWork);
registerRootComponent(App);
