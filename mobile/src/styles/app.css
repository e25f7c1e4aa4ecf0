@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source('..');
@import 'nativewind/theme';
@config '../../tailwind.config.js';

/* Sizes are in px, since a rem is 14 on a phone and 16 in a browser. */
@theme {
  --spacing: 4px;
  --radius-sm: 4px;
  --radius-lg: 8px;
  --text-*: initial;
  --text-tiny: 12px;
  --text-small: 13px;
  --text-body: 15px;
  --text-button: 16px;
  --text-lead: 17px;
  --text-title: 20px;
  --text-figure: 26px;
  --text-display: 34px;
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
