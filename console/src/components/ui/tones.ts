export const TONE_CLASSES = {
  primary: 'bg-primary-container text-primary',
  accent: 'bg-accent-container text-accent',
  success: 'bg-success-container text-success',
  warning: 'bg-warning-container text-warning',
  danger: 'bg-danger-container text-danger',
  neutral: 'bg-neutral-container text-muted',
};

export type Tone = keyof typeof TONE_CLASSES;
