import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';

interface PaginationProps {
  page: number;
  pageSize: number;
  total: number;
  onChange: (page: number) => void;
}

export function Pagination({ page, pageSize, total, onChange }: PaginationProps) {
  const { t } = useTranslation('clients');
  const pageCount = Math.ceil(total / pageSize);
  if (pageCount === 1 && page === 1) return null;

  return (
    <nav aria-label={t('pagination.label')} className="mt-4 flex items-center justify-end gap-2">
      <p role="status" className="mr-2 text-muted">
        {t('pagination.position', { page, pageCount })}
      </p>
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label={t('pagination.previous')}
        disabled={page <= 1}
        onClick={() => onChange(Math.min(page - 1, pageCount))}
      />
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label={t('pagination.next')}
        disabled={page >= pageCount}
        onClick={() => onChange(page + 1)}
      />
    </nav>
  );
}
