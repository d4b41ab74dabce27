import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { measureClockOffset } from '../services/sync/clockOffset';

const SECOND_MS = 1000;
const OFFSET_REFRESH_INTERVAL_MS = 120_000;

/**
 * Returns the server's time in milliseconds, updated on each of its whole seconds, so that every
 * device changes at the same moment. Null until the offset is known. Offline, the last offset is
 * used, or the device's clock when there is none.
 */
export function useServerTime() {
  const { api } = useAccount();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['clockOffset'],
    queryFn: () => measureClockOffset(api),
    refetchInterval: OFFSET_REFRESH_INTERVAL_MS,
  });
  const offsetMs = data ?? (errorUpdateCount > 0 ? 0 : null);
  const [serverTimeMs, setServerTimeMs] = useState(null);

  useEffect(() => {
    if (offsetMs === null) {
      return undefined;
    }
    let timer;
    function updateTime() {
      const timeMs = Date.now() + offsetMs;
      const fractionMs = timeMs % SECOND_MS;
      setServerTimeMs(timeMs - fractionMs);
      timer = setTimeout(updateTime, SECOND_MS - fractionMs);
    }
    updateTime();
    return () => clearTimeout(timer);
  }, [offsetMs]);

  return serverTimeMs;
}
