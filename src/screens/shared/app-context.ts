import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import { calendarDateOf, type CalendarDate } from '../../core/dates';
import type { PropertyRecords } from '../../core/records/property-records';
import type { Account, AccountRecords, SyncStatus } from '../../data/account';
import type { DeviceServices } from '../../data/services/device-services';
import type { Session, SessionState } from '../../data/session';

export const AppContext = createContext<{ services: DeviceServices; session: Session } | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const PropertyContext = createContext<PropertyRecords | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This screen is outside the layout that provides its data');
  return value;
}

export function useServices(): DeviceServices {
  return useProvided(AppContext).services;
}

export function useToday(): CalendarDate {
  return calendarDateOf(useServices().now());
}

export function useSession(): Session {
  return useProvided(AppContext).session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}

/** For routes under `(account)`. */
export function useAccount(): Account {
  return useProvided(AccountContext);
}

export function useAccountEmail(): string {
  const state = useSessionState();
  return state.phase === 'signed_in' ? state.email : '';
}

/** The selector must return something already in the state, or a plain value, never a new object. */
export function useAccountRecords<Selected>(select: (records: AccountRecords) => Selected): Selected {
  return useStore(useAccount().records, select);
}

export function useSyncStatus<Selected>(select: (status: SyncStatus) => Selected): Selected {
  return useStore(useAccount().status, select);
}

/** For routes under `homes/[propertyId]`. */
export function usePropertyRecords(): PropertyRecords {
  return useProvided(PropertyContext);
}
