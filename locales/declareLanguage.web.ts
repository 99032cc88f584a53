/** A browser picks its voice, its line breaks and the shapes of Han characters by this. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
