/** A phone knows the app's languages from its manifest. */
export function declareLanguage(_language: string) {}
