import { useDevice } from './useDevice';

export function useAppVersion(): string {
  return useDevice().gateways.appVersion;
}
