// The words by which a file's columns are known. Each is matched against lower-case words without
// accents, with single spaces between them.

const anyWord = (words: string) => new RegExp(`(^| )(${words})( |$)`);
const wholeLabel = (words: string) => new RegExp(`^(${words})$`);

const STEPS =
  'steps?|stepcount|schritte|schritt(an)?zahl|pasos|passos|pas|passi|stappen|steg|skridt|skritt|' +
  'askeleet|kroki|kroky|шаги|шагов|歩数|步数|步數|걸음';
const HOW_MANY =
  'count|total|daily|number|of|de|recuento|contagem|nombre|numero|anzahl|aantal|количество|수';
const DATE = 'date|day|datum|tag|fecha|dia|data|jour|giorno|dato|dag|дата|日付|日期|날짜';
const TIME = 'time|hour|minute|start|from|zeit|uhrzeit|startzeit|stunde|hora|heure|ora|tijd';

export const WORDS = {
  steps: anyWord(`${STEPS}|stepsy|pedometer`),
  /** All of a day's steps, where another column may hold a part of them. */
  allSteps: wholeLabel(`((${HOW_MANY}) )*(${STEPS})( (${HOW_MANY}))*`),
  /** Steps, unless the file says that it counts something else. */
  count: wholeLabel('actual|count|'),
  /** Steps only if the file says so. */
  value: wholeLabel('value|total|sum|amount|quantity|qty|wert|valor|valeur|valore'),
  otherMeasure: anyWord(
    'goals?|target|ziel|objetivo|objectif|meta|length|speed|pace|average|avg|asymmetry|' +
      'dist\\w*|km|mi|miles|k?cal|[ck]alori\\w*|energy|floors?|flights|elevation|' +
      'weight|gewicht|peso|poids|kg|lbs?|bmi|fat|heart|bpm|pulse|systolic|diastolic|a?sleep|' +
      'awake\\w*|duration|minutes|hours|price|cost|balance|id|type',
  ),
  date: anyWord(DATE),
  /** Dates that say when a row was written, and not when it was walked. */
  otherDate: anyWord('(updat|creat|modif|sync|export)\\w*|end|stop|to'),
  time: anyWord(TIME),
  timeOfDay: wholeLabel(`(${TIME})( (${TIME}|of|day|utc|local))*`),
  period:
    /^(week|month|woche|monat|semana|mes|semaine|mois)(ly)?( (of|start\w*|end\w*|begin\w*))?$/,
};

/** How each month begins in English, German, Spanish, Portuguese, French, Italian and Dutch. */
export const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|maa|mrt)/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^(o[ck]t|out|ott)/,
  /^nov/,
  /^(de[cz]|dic)/,
];

/** What else may stand in a date in those languages: a weekday, "of", or the end of "14th". */
export const DATE_FILLER =
  /^(mo|tu|we|th|fr|sa|su|di|mi|do|so|lu|ma|ju|vi|me|je|ve|gi|se|te|qu|fe|wo|vr|za|zo)|^(st|nd|rd|er|of|del?)$/;
