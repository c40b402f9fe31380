import type { Gateways } from '../../gateways/Gateways';
import { useServices } from '../useServices';

export function usePdfView(): Gateways['PdfView'] {
  return useServices().gateways.PdfView;
}
