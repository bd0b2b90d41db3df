import type { Profile } from '@childcare/core/accounts/profile.ts';
import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import type { Records } from '../storage/storedCollection';
import type { UserCollectionDefinition } from '../storage/userCollection';
import type { AppServices } from './createAppServices';
import type { UserScope } from './userScope';

export const ServicesContext = createContext<AppServices | null>(null);
export const UserScopeContext = createContext<UserScope | null>(null);
export const ProfileContext = createContext<Profile | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useDevice(): Device {
  return useServices().device;
}

export function useIsOffline(): boolean {
  return useStore(useServices().connection.store, (state) => state.isOffline);
}

export function useUserRecords<Item>(definition: UserCollectionDefinition<Item>): Records<Item> {
  return useStore(useUserScope().getCollection(definition).store);
}
