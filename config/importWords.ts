// The words by which a file's columns are known. Each is matched against lower-case words without
// accents, with single spaces between them.

const anyWord = (words: string) => new RegExp(`(^| )(${words})( |$)`);
const wholeLabel = (words: string) => new RegExp(`^(${words})$`);

const STEPS =
  'steps?|stepcount|schritte|schritt(an)?zahl|pasos|passos|pas|passi|stappen|steg|skridt|skritt|' +
  'askeleet|kroki|kroky|шаги|шагов|歩数|步数|步數|걸음';
const HOW_MANY =
  'count|total|daily|number|of|de|recuento|contagem|nombre|numero|anzahl|aantal|количество|수';
const DAY = 'day|tag|dia|jour|giorno|dag|день|日|일';
const DATE = `${DAY}|date|datetime|datum|fecha|data|dato|дата|日付|日時|日期|날짜`;
const HOUR = 'hour|hr|stunde|hora|heure|ora|uur|時|시';
const MINUTE = 'minute|minuto|minuut|分|분';
const START =
  'start|started|begin|from|beginn|von|startzeit|inicio|desde|debut|inizio|van|開始|시작';
const TIME =
  `${HOUR}|${MINUTE}|${START}|time|timestamp|datetime|unix|epoch|interval|slot|` +
  'zeit|uhrzeit|zeitstempel|horario|orario|tijd|время|時刻|時間|시각|시간';
const GOAL = 'goals?|target|ziel|objetivo|objectif|meta';

export const WORDS = {
  steps: anyWord(`${STEPS}|stepsy|pedometer`),
  /** All of a day's steps, where another column may hold a part of them. */
  allSteps: wholeLabel(
    `(hkquantity type identifier )?((${HOW_MANY}) )*(${STEPS})( (${HOW_MANY}))*`,
  ),
  total: anyWord('total'),
  goal: anyWord(GOAL),
  /** What Garmin's reports call the steps, whether by day or by week. */
  reported: wholeLabel('actual'),
  /** Steps, unless the file says that it counts something else. */
  count: wholeLabel('actual|count|'),
  /** Steps only if the file says so. */
  value: wholeLabel('value|total|sum|amount|quantity|qty|wert|valor|valeur|valore'),
  otherMeasure: anyWord(
    `${GOAL}|length|speed|pace|average|avg|asymmetry|` +
      'dist\\w*|km|mi|miles|k?cal|[ck]alori\\w*|energy|floors?|flights|elevation|' +
      'weight|gewicht|peso|poids|kg|lbs?|bmi|fat|heart|bpm|pulse|systolic|diastolic|a?sleep|' +
      'awake\\w*|duration|minutes|hours|price|cost|balance|u?id|type',
  ),
  date: anyWord(DATE),
  year: wholeLabel('year|yr|jahr|ano|annee|anno|jaar|год|年|년'),
  month: wholeLabel('month|monat|mes|mois|mese|maand|месяц|月|월'),
  day: wholeLabel(`(${DAY})( of month)?|date`),
  hour: wholeLabel(HOUR),
  minute: wholeLabel(MINUTE),
  /** When a row was written, and not when it was walked. */
  written: anyWord('(updat|creat|modif|sync|export)\\w*'),
  end: anyWord(
    '(end|finish|stop|eind)\\w*|to|until|bis|fin|final|fine|fim|hasta|終了\\S*|종료\\S*',
  ),
  time: anyWord(TIME),
  timeOfDay: wholeLabel(`((local|utc) )?(${TIME})( (${TIME}|stamp|at|of|de|day|utc|local))*`),
  timeSpent: anyWord('active|moving|elapsed|walk\\w*|total|dauer|duree|dura(cion|cao|ta)|duur'),
  device: wholeLabel(
    '(data )?(device|source|tracker|gerat|quelle|dispositivo|fuente|fonte|appareil) ?(name|id|uuid)?|sid',
  ),
  /** Columns of Samsung Health and Mi Fitness, which stamp a day with its midnight in UTC. */
  ofUtcApps: wholeLabel('day time|sid|key'),
  /** A column that says what each row measures. */
  measureName: wholeLabel('key|(data )?type|metric|measure(ment)?'),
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
