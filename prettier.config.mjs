export default {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindConfig: './mobile/tailwind.config.ts',
};
