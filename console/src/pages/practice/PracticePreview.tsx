import { Mail, MapPin, Phone, Siren, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/components/ui/tones';
import type { PracticeFormValues } from './practiceForm';

interface ContactLineProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
}

function ContactLine({ icon, tone, label, value }: ContactLineProps) {
  if (value.trim() === '') return null;
  return (
    <div className="flex items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <div className="min-w-0">
        <p className="text-xs text-muted">{label}</p>
        <p className="font-medium whitespace-pre-line">{value}</p>
      </div>
    </div>
  );
}

export function PracticePreview({ values }: { values: PracticeFormValues }) {
  const { t } = useTranslation('practice');
  const address = `${values.street}\n${values.postcode} ${values.city}`;
  return (
    <div className="sticky top-6">
      <Card title={t('profile.preview')}>
        <div className="space-y-3.5 rounded-field bg-background p-4 wrap-anywhere">
          <p className="text-heading text-primary">{values.name}</p>
          <ContactLine
            icon={Siren}
            tone="danger"
            label={t('profile.urgentPhone')}
            value={values.urgentPhone}
          />
          <ContactLine icon={MapPin} tone="primary" label={t('profile.address')} value={address} />
          <ContactLine
            icon={Phone}
            tone="success"
            label={t('profile.phone')}
            value={values.phone}
          />
          <ContactLine icon={Mail} tone="accent" label={t('email')} value={values.email} />
          {values.whenToCall && (
            <div className="border-t pt-3">
              <p className="text-xs text-muted">{t('profile.whenToCall')}</p>
              <p className="whitespace-pre-line">{values.whenToCall}</p>
            </div>
          )}
        </div>
      </Card>
    </div>
  );
}
