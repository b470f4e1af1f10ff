import { useIsFocused } from '@react-navigation/native';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery } from '../../hooks/device';
import { deviceLocale } from '../../native/locale';

const RETRY_MS = 15_000;

// A server that comes back with nothing new sends no change, so old figures ask again themselves.
const untilCurrent = ({ state }) => (state.data?.isCurrent && !state.error ? false : RETRY_MS);

const useFigures = (key, read) =>
  useDeviceQuery(key, read, {
    subscribed: useIsFocused(),
    refetchInterval: untilCurrent,
  });

export const usePipelineReport = ({ name, from, to }, today) =>
  useFigures(cacheKey.pipelineFigures(name, today), (device) =>
    device.reports.pipeline(name, { from, to, today, tz: deviceLocale().timeZone }),
  );

export const useEventReport = (id) =>
  useFigures(cacheKey.eventFigures(id), (device) => device.reports.event(id));
