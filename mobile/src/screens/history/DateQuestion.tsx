import type { DateOrder, HistoryPreview } from '@ripieno/core/contracts/history';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';

interface DateQuestionProps {
  question: NonNullable<HistoryPreview['dateQuestion']>;
  onAnswer: (dateOrder: DateOrder) => unknown;
}

export function DateQuestion({ question, onAnswer }: DateQuestionProps): ReactNode {
  return (
    <Card>
      <IconTile icon="calendar-outline" tone="warning" size={48} />
      <Text variant="subtitle" role="heading">
        Which day is {question.text}?
      </Text>
      <Text color="secondary">
        The date in row {question.rowNumber} can be read in more than one way. We’ll read the whole
        file the way you choose.
      </Text>
      {question.readings.map(({ dateOrder, date }) => (
        <Button
          key={dateOrder}
          variant="secondary"
          label={formatDate(date, 'EEEE d MMMM yyyy')}
          onPress={() => onAnswer(dateOrder)}
        />
      ))}
    </Card>
  );
}
