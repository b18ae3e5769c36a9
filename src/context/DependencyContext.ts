import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { AppDependencies } from '../services/appDependencies';
import type { ServiceContext } from '../services/serviceContext';

export const DependencyContext = createContext<AppDependencies | null>(null);

/** Provided once the database is open. */
export const ServicesContext = createContext<ServiceContext | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependencyContext, 'DependencyContext');
}

export function useServices(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
