import type { FileExportService } from '../../services/care/fileExport';
import { useServices } from '../useServices';

export function useMediaExport(): Pick<FileExportService, 'shareFile' | 'saveFile'> {
  return useServices().fileExport;
}
