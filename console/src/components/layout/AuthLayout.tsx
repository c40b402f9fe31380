import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from './Brand';
import { Illustration } from './Illustration';
import { LanguageButton } from './LanguageButton';

interface AuthLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** The page frame for everything before sign-in. */
export function AuthLayout({ title, description, children }: AuthLayoutProps) {
  const { t } = useTranslation('auth');
  return (
    <main className="grid min-h-dvh lg:grid-cols-2">
      <title>{`${title} · Kiem`}</title>
      <div className="flex flex-col bg-surface p-6 lg:border-r">
        <div className="flex items-center justify-between">
          <Brand />
          <LanguageButton />
        </div>
        <div className="m-auto w-full max-w-sm space-y-5 pt-10 pb-20">
          <div>
            <h1 className="text-title">{title}</h1>
            {description && <p className="mt-1 text-muted">{description}</p>}
          </div>
          {children}
        </div>
      </div>
      <div className="hidden flex-col items-center justify-center gap-8 p-10 lg:flex">
        <Illustration
          name="welcome"
          className="h-104 w-80 rounded-t-full rounded-b-4xl border bg-surface object-cover object-bottom"
        />
        <p className="max-w-sm text-center text-title text-balance">{t('tagline')}</p>
      </div>
    </main>
  );
}
