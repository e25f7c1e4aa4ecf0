const palette = require('./src/styles/palette.json');

const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]));

module.exports = {
  theme: { colors: Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`])) },
  plugins: [
    ({ addBase }) =>
      addBase({
        // Phones follow the media query, which Appearance drives. A browser can't, so there the attribute wins.
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
        ':root[data-theme="light"]': variables(palette.light),
        ':root[data-theme="dark"]': variables(palette.dark),
      }),
  ],
};
