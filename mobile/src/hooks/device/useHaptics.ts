import type { HapticsGateway } from '../../gateways/device';
import { useDevice } from './useDevice';

export function useHaptics(): HapticsGateway {
  return useDevice().gateways.haptics;
}
