import { msg, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { UNIX_CLOCKS, type Answers, type Question } from '@/types/importing';
import { isolate } from '@/utils/format';
import { formatLongDate } from '@/utils/formatCalendar';
import { translated } from '@/utils/translated';

const LONGEST_QUOTE = 60;
const ORDERS = translated({
  dayFirst: msg({ message: 'Day first', comment: 'The order of a date’s parts.' }),
  monthFirst: msg({ message: 'Month first', comment: 'The order of a date’s parts.' }),
  yearFirst: msg({ message: 'Year first', comment: 'The order of a date’s parts.' }),
});
const CLOCKS = translated({
  phone: msg({ message: 'In this phone’s time zone', comment: 'Under a date.' }),
  utc: msg({ message: 'In UTC', comment: 'Under a date.' }),
});

const quote = (cell: string) => isolate(cell.slice(0, LONGEST_QUOTE));

const nameColumn = (number: number) =>
  t({ message: `Column ${number}`, comment: 'Of a spreadsheet.' });

const askWhichDate = (writtenDate: string) => t`Which date does the file mean by ${writtenDate}?`;

interface Wording {
  prompt: string;
  choices: { title: string; detail: string; answer: Answers }[];
}

function wordingOf(question: Question): Wording {
  switch (question.about) {
    case 'stepColumn':
      return {
        prompt: t`Which column holds your steps? If none does, close this and pick another file.`,
        choices: question.choices.map(({ column, label, examples }) => ({
          title: label ? quote(label) : nameColumn(column + 1),
          detail: examples.map(quote).join(' · '),
          answer: { stepColumn: column },
        })),
      };
    case 'dateOrder':
      return {
        prompt: askWhichDate(quote(question.cell)),
        choices: question.choices.map(({ order, date }) => ({
          title: formatLongDate(date),
          detail: ORDERS[order],
          answer: { dateOrder: order },
        })),
      };
    case 'unixClock':
      return {
        prompt: askWhichDate(quote(question.cell)),
        choices: UNIX_CLOCKS.map((clock) => ({
          title: formatLongDate(question.dates[clock]),
          detail: CLOCKS[clock],
          answer: { unixClock: clock },
        })),
      };
    case 'timedCounts':
      return {
        prompt: t`The counts in this file rise through each day. What does a row hold?`,
        choices: [
          {
            title: t`The day’s steps so far`,
            detail: t`Each day takes its last count.`,
            answer: { timedCounts: 'running' },
          },
          {
            title: t`Only the steps of that time`,
            detail: t`Each day’s rows are added up.`,
            answer: { timedCounts: 'parts' },
          },
        ],
      };
    case 'span':
      return {
        prompt: t`The dates in this file are a week or more apart. What does a row hold?`,
        choices: [
          {
            title: t`One day’s steps`,
            detail: t`The days between stay as they are.`,
            answer: { span: 'day' },
          },
          {
            title: t`A week’s or a month’s total`,
            detail: t`Such totals can’t be imported.`,
            answer: { span: 'period' },
          },
        ],
      };
  }
}

interface ImportQuestionProps {
  question: Question;
  onAnswer: (answer: Answers) => void;
}

export function ImportQuestion({ question, onAnswer }: ImportQuestionProps) {
  const { prompt, choices } = wordingOf(question);
  return (
    <View>
      <AppText>{prompt}</AppText>
      {choices.map(({ answer, ...words }, place) => (
        <ListRow key={place} {...words} onPress={() => onAnswer(answer)} />
      ))}
    </View>
  );
}
