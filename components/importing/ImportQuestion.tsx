import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { Answers, Question } from '@/types/importing';
import { isolate } from '@/utils/format';
import { formatLongDate } from '@/utils/formatCalendar';

const LONGEST_QUOTE = 60;
const ORDERS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };

const quote = (cell: string) => isolate(cell.slice(0, LONGEST_QUOTE));

interface ImportQuestionProps {
  question: Question;
  onAnswer: (answer: Answers) => void;
}

export function ImportQuestion({ question, onAnswer }: ImportQuestionProps) {
  if (question.about === 'dateOrder') {
    return (
      <View>
        <AppText>Which date does the file mean by {quote(question.cell)}?</AppText>
        {question.choices.map(({ order, date }) => (
          <ListRow
            key={order}
            title={formatLongDate(date)}
            detail={ORDERS[order]}
            onPress={() => onAnswer({ dateOrder: order })}
          />
        ))}
      </View>
    );
  }
  return (
    <View>
      <AppText>
        Which column holds your steps? If none does, close this and pick another file.
      </AppText>
      {question.choices.map(({ column, label, examples }) => (
        <ListRow
          key={column}
          title={label ? quote(label) : `Column ${column + 1}`}
          detail={examples.map(quote).join(' · ')}
          onPress={() => onAnswer({ stepColumn: column })}
        />
      ))}
    </View>
  );
}
