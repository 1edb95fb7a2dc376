import type { ReactElement } from 'react';

import type { Schemas } from '../../../shared/api/types';
import { ListRow, RowCard, Sheet, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import type { DateOrder } from '../domain/types';

interface Props {
  question: Schemas['ImportDateQuestion'];
  onAnswer: (dateOrder: DateOrder) => void;
  onClose: () => void;
}

export function DateQuestionSheet({ question, onAnswer, onClose }: Props): ReactElement {
  const answers: { dateOrder: DateOrder; date: string }[] = [
    { dateOrder: 'day_first', date: question.dayFirst },
    { dateOrder: 'month_first', date: question.monthFirst },
  ];
  return (
    <Sheet title={t('imports.dateQuestion.title', { value: question.value })} onClose={onClose}>
      <Typography color="textSecondary">
        {t('imports.dateQuestion.message', { rowNumber: question.rowNumber })}
      </Typography>
      <RowCard>
        {answers.map(({ dateOrder, date }) => (
          <ListRow
            key={dateOrder}
            hasChevron
            icon="calendar-outline"
            title={formatFullDate(date)}
            subtitle={t(`imports.dateQuestion.${dateOrder}`)}
            onPress={() => {
              onClose();
              onAnswer(dateOrder);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
