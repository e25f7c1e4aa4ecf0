@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source('..');
@import 'nativewind/theme';
@config '../../tailwind.config.js';

@theme {
  --text-*: initial;
  --text-tiny: 0.75rem;
  --text-small: 0.8125rem;
  --text-body: 0.9375rem;
  --text-button: 1rem;
  --text-lead: 1.0625rem;
  --text-title: 1.25rem;
  --text-figure: 1.625rem;
  --text-display: 2.125rem;
  --radius-card: 10px;
  --animate-arrive: arrive 320ms ease-out;

  @keyframes arrive {
    from {
      opacity: 0;
      transform: scale(0.8);
    }
    to {
      opacity: 1;
      transform: scale(1);
    }
  }
}
