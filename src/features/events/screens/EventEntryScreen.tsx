import type { ReactElement } from 'react';

import { Banner } from '../../../shared/components';
import { BoundField, FormScreen } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DraftCameraButton } from '../components/DraftCameraButton';
import { DraftList } from '../components/DraftList';
import { DraftPhotos } from '../components/DraftPhotos';
import { DraftResources } from '../components/DraftResources';
import { EventFields } from '../components/EventFields';
import { type DraftSelection, useDraftSelection } from '../viewmodels/useDraftSelection';
import { useEventEntryViewModel } from '../viewmodels/useEventEntryViewModel';

function EventEntryForm({
  initialDraft,
  isRestored,
  otherDrafts,
  resumeDraft,
  startNewDraft,
}: DraftSelection): ReactElement {
  const { form, objectCode, discardDraft } = useEventEntryViewModel({ initialDraft, isRestored });
  return (
    <FormScreen
      form={form}
      title={t('events.form.title')}
      badge={objectCode}
      offlineBehaviour="queued"
      submitLabel={t('events.form.submit')}
      secondaryButton={<DraftCameraButton eventId={initialDraft.id} />}
      onDiscard={discardDraft}
    >
      {isRestored && (
        <Banner
          tone="info"
          icon="file-restore-outline"
          message={t('events.drafts.restored')}
          action={{ label: t('events.drafts.startNew'), onPress: startNewDraft }}
        />
      )}
      {otherDrafts.length > 0 && <DraftList drafts={otherDrafts} onResume={resumeDraft} />}
      <EventFields form={form} />
      <BoundField
        form={form}
        name="photoCount"
        render={field => <DraftPhotos {...field} eventId={initialDraft.id} />}
      />
      <BoundField
        form={form}
        name="resources"
        render={field => <DraftResources {...field} eventId={initialDraft.id} />}
      />
    </FormScreen>
  );
}

export function EventEntryScreen({ route }: ScreenProps<'EventEntry'>): ReactElement {
  const selection = useDraftSelection(route.params);
  return <EventEntryForm key={selection.initialDraft.id} {...selection} />;
}
