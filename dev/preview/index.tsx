import { App } from '@domkrat/app/App';
import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { enableTouchScrolling } from './enableTouchScrolling';
import { fakeDeviceAdapters } from './fakeDeviceAdapters';
import { apiUrl } from './previewSettings';
import { startSignInPanel } from './startSignInPanel';

// BottomSheetTextInput calls currentlyFocusedInput on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

enableTouchScrolling();
startSignInPanel();
NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
// NetInfo listens only to navigator.connection, whose change event can miss a disconnection.
for (const eventType of ['online', 'offline']) {
  addEventListener(eventType, () => void NetInfo.refresh());
}

registerRootComponent(() => <App apiUrl={apiUrl} device={fakeDeviceAdapters} />);
