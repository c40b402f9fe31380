@import 'tailwindcss';
@import './fonts.css';

@theme {
  --color-*: initial;
  --color-background: light-dark(#faf7f3, #1b1621);
  --color-surface: light-dark(#ffffff, #282130);
  --color-border: light-dark(#ede0e8, #3f3548);
  --color-input-border: light-dark(#8f8798, #857c91);
  --color-foreground: light-dark(#2b2530, #f5f1f6);
  --color-muted: light-dark(#625c68, #b5adbc);
  --color-primary: light-dark(#5f5c92, #b7b4e6);
  --color-on-primary: light-dark(#ffffff, #1f1b38);
  --color-primary-container: light-dark(#eeedf8, #322f4d);
  --color-accent: light-dark(#984d7a, #e2a5c8);
  --color-accent-container: light-dark(#f8eaf2, #43293a);
  --color-success: light-dark(#4c6544, #acc79f);
  --color-success-container: light-dark(#e7eee3, #2b3827);
  --color-warning: light-dark(#855510, #e9c07d);
  --color-warning-container: light-dark(#fbf0dc, #40321a);
  --color-danger: light-dark(#ad3239, #f4a3a3);
  --color-danger-container: light-dark(#fbe9e8, #482428);
  --color-neutral-container: light-dark(#f1eeea, #342d3c);
  --color-scan: #0b0a0d;
  --color-scrim: light-dark(#2b253066, #000000a6);

  --font-sans: 'Geist Variable', system-ui, sans-serif;
  --font-serif: 'Cormorant Garamond', Georgia, serif;

  --text-xs: 0.8125rem;
  --text-xs--line-height: 1.125rem;

  --radius-field: 0.625rem;
  --radius-card: 1rem;

  --animate-enter: enter 160ms ease-out;

  @keyframes enter {
    from {
      translate: 0 0.5rem;
    }
  }
}

@utility text-title {
  @apply font-serif text-[2.125rem]/10 font-bold lining-nums;
}

@utility text-heading {
  @apply font-serif text-2xl/7 font-bold lining-nums;
}

@utility text-card-title {
  @apply font-serif text-[1.3125rem]/6 font-bold lining-nums;
}

@utility card {
  @apply rounded-card border border-border bg-surface;
}

@utility control {
  @apply min-h-11 w-full rounded-field border border-input-border bg-surface px-3 text-sm;
  @apply placeholder:text-muted disabled:opacity-60 aria-invalid:border-danger;
  @apply focus-visible:-outline-offset-1 aria-invalid:outline-danger;
}

/* Extends a smaller control's pointer target to 44 pixels without changing the layout. */
@utility hit-area {
  @apply relative after:absolute after:top-1/2 after:left-1/2 after:-translate-1/2;
  @apply after:size-full after:min-h-11 after:min-w-11;
}

@utility link {
  @apply hit-area inline-block rounded-sm font-medium text-primary underline-offset-4 hover:underline;
}

@layer base {
  html {
    color-scheme: light dark;
  }

  body {
    @apply bg-background text-sm text-foreground antialiased;
  }

  * {
    @apply border-border outline-primary;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation: none !important;
      transition: none !important;
    }
  }
}
