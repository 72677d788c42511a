import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserRoot } from './browser/BrowserRoot';
import { hideLibraryWarnings } from './libraryWarnings';
import { PhoneRoot } from './PhoneRoot';

hideLibraryWarnings();

registerRootComponent(Platform.OS === 'web' ? BrowserRoot : PhoneRoot);
