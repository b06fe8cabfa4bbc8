import 'reflect-metadata';
import { createContext, useContext } from 'react';
import { container, type DependencyContainer, type InjectionToken } from 'tsyringe';

export type Services = DependencyContainer;

export function serviceToken<T>(name: string): InjectionToken<T> {
  return Symbol(name);
}

export function emptyServices(): Services {
  return container.createChildContainer();
}

export const ServicesContext = createContext<Services>(container);

export function useService<T>(token: InjectionToken<T>): T {
  return useContext(ServicesContext).resolve(token);
}
