import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createHttpTransport } from '@/api/transport';
import type { Device } from '@/device/device';
import { useDevice } from '@/device/DeviceContext';

import { Session, type SessionState } from './Session';
import { wipeDeviceData } from './wipeDeviceData';

const SessionContext = createContext<Session | null>(null);

function createSession(device: Device): Session {
  return new Session({
    device,
    send: createHttpTransport(device.apiUrl),
    getTime: () => Date.now(),
    wipeDeviceData: (userId) => wipeDeviceData(device, userId),
  });
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const [session] = useState(() => createSession(device));
  useEffect(() => {
    void session.restoreSession();
    return () => {
      session.closeAccount();
    };
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}
