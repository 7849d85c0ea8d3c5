import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/bootstrap/app';

import { createDevPhoneServices } from './phoneServices';
import { createPreviewServices } from './preview/previewServices';

const services = Platform.OS === 'web' ? createPreviewServices() : createDevPhoneServices();

registerRootComponent(() => <App services={services} />);
