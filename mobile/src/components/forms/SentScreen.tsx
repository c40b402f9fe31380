import type { ReactNode } from 'react';

import { ILLUSTRATIONS } from '../../theme/illustrations';
import { EmptyState } from '../feedback/EmptyState';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Screen } from '../layout/Screen';

interface SentScreenProps {
  title: string;
  message: string;
  onBack: () => void;
  /** Buttons for the next step. */
  children: ReactNode;
}

/** Replaces a form once its message has been sent. */
export function SentScreen({ title, message, onBack, children }: SentScreenProps) {
  useAnnouncement(title);
  return (
    <Screen onBack={onBack} hasArt={false}>
      <EmptyState illustration={ILLUSTRATIONS.mail} title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
