export const createFakeLocale = (initialLanguages = ['en']) => {
  let languages = initialLanguages;
  return {
    getPreferredLanguages: () => languages,

    setPreferredLanguages: value => {
      languages = value;
    },
  };
};
