import { type ReactElement, useState } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { Banner, BottomBar, Button, Row } from '../../../shared/components';
import { AddPhotoButton } from '../../../shared/components/attachments';
import { CodePickerSheet } from '../../../shared/components/records/CodePicker';
import { t } from '../../../shared/i18n';
import type { MissingInput } from '../domain/completion';
import type { CompletionViewModel } from '../viewmodels/useCompletionViewModel';

function describeMissingInput({ unmarkedSteps, needsFeedbackCode }: MissingInput): string {
  const [firstStep] = unmarkedSteps;
  const sentences = [
    firstStep &&
      t('orderDetail.missingSteps', { count: unmarkedSteps.length, firstStep: firstStep.text }),
    needsFeedbackCode && t('orderDetail.missingFeedback'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function CompletionBar({
  order,
  start,
  complete,
  setCodes,
  missingInput,
}: CompletionViewModel & { order: WorkOrder }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chooseAction = { label: t('common.choose'), onPress: () => setIsPickerOpen(true) };
  return (
    <BottomBar>
      {missingInput && (
        <Banner
          tone="danger"
          message={describeMissingInput(missingInput)}
          action={missingInput.unmarkedSteps.length === 0 ? chooseAction : undefined}
        />
      )}
      <Row>
        <AddPhotoButton parentType="work_order" parentId={order.id} />
        {order.status === 'open' ? (
          <Button fill icon="play-outline" label={t('orderDetail.start')} onPress={start.run} />
        ) : (
          <Button fill icon="check" label={t('orderDetail.complete')} onPress={complete.run} />
        )}
      </Row>
      {isPickerOpen && (
        <CodePickerSheet
          list="feedback"
          value={order.feedbackCodeId}
          onChange={feedbackCodeId => setCodes.run({ feedbackCodeId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </BottomBar>
  );
}
