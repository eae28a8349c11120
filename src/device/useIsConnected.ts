import { useEffect, useState } from 'react';

import { useDevice } from './DeviceContext';

/** False while the phone reports that it has no network. */
export function useIsConnected(): boolean {
  const { connectivity } = useDevice();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
