/** "lastSyncTime" and "Número_de_pasos" as plain words, in the form that config/importWords expects. */
export const wordsOf = (text: string) =>
  text
    .slice(0, 200)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[\s!-@[-`{-~\u2000-\u206f\ufeff]+/g, ' ')
    .trim();
