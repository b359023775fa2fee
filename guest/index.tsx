import { registerRootComponent } from 'expo';

import { GuestApp } from './GuestApp';

registerRootComponent(GuestApp);
