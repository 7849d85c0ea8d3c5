import { registerRootComponent } from 'expo';

import { App } from '@/bootstrap/app';
import { createProductionServices } from '@/services/productionServices';

const services = createProductionServices();

registerRootComponent(() => <App services={services} />);
