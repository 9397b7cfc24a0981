/** Import aliases, shared by Babel and ESLint. jsconfig.json mirrors them for editors. */
module.exports = {
  "@api": "./src/api",
  "@assets": "./src/assets",
  "@components": "./src/components",
  "@context": "./src/context",
  "@hooks": "./src/hooks",
  "@i18n": "./src/i18n",
  "@native": "./src/native",
  "@navigation": "./src/navigation",
  "@redux": "./src/redux",
  "@screens": "./src/screens",
  "@tests": "./tests",
  "@utils": "./src/utils",
};
