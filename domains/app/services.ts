import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  invariant(services, 'The app is mounted without services.');
  return services;
}
