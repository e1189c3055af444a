// expo-localization formats sample numbers on each call, and every post and message calls this.
export const getDeviceLanguages = () => navigator.languages;
