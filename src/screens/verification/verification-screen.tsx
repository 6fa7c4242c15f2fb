import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FindingRow } from '../../components/finding-row';
import { FormPhotoField } from '../../components/photos/form-photo-field';
import { usePhotoViewer } from '../../components/photos/use-photo-viewer';
import { QueryScreen } from '../../components/query-screen';
import { getFinding, type AuditDetails } from '../../domain/audit-data';
import { getSeverityLevel } from '../../domain/finding-state';
import { maxTextLengths } from '../../domain/limits';
import { getOwnedPhotos } from '../../domain/owned-photos';
import type { Draft } from '../../domain/records/draft';
import { reviewFormSchema } from '../../domain/review-rules';
import { useAction } from '../../hooks/use-action';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useFindingDetails } from '../../hooks/use-finding-details';
import { usePlatform } from '../../hooks/use-service-context';
import { useStoredDraft } from '../../hooks/use-stored-draft';
import type { ScreenProps } from '../../navigation/routes';
import { approveWithoutResponse } from '../../services/reviews/approve-without-response';
import { BottomBar } from '../../ui/bottom-bar';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { Group } from '../../ui/group';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface VerificationFormProps {
  details: AuditDetails;
  findingId: string;
  draft: Draft | null;
}

function VerificationForm({ details, findingId, draft }: VerificationFormProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const showPhotos = usePhotoViewer();
  const { runAction, isPending } = useAction();
  const auditId = details.audit.id;
  const finding = getFinding(details, findingId);
  const findingPhotos = getOwnedPhotos(details, findingId);
  const { form, saveDraftNow, submitForm } = useDraftForm({
    target: { kind: 'verification', recordId: findingId, auditId },
    schema: reviewFormSchema,
    initialValues: { note: '', photos: [] },
    draft,
  });

  async function approveFinding(): Promise<void> {
    const isSaved = await submitForm((values) =>
      runAction((context) => approveWithoutResponse(context, auditId, { ...values, findingId })),
    );
    if (!isSaved) return;
    haptics.playSuccess();
    navigation.goBack();
  }

  return (
    <Screen
      title="Verify on site"
      onClose={navigation.goBack}
      bottomBar={
        <BottomBar
          primary={{
            label: 'Approve as fixed',
            icon: 'check',
            isLoading: isPending,
            onPress: () => void approveFinding(),
          }}
        />
      }
    >
      <Group>
        <FindingRow
          finding={finding}
          level={getSeverityLevel(finding, details.severities)}
          thumbnailPath={findingPhotos[0]?.thumbnailPath ?? null}
          photoCount={findingPhotos.length}
          onPress={
            findingPhotos.length > 0
              ? () => showPhotos({ photos: findingPhotos, initialIndex: 0 })
              : undefined
          }
        />
      </Group>
      <Field label="Photos of the fix">
        <FormPhotoField
          control={form.control}
          name="photos"
          onAwaitingPhotoChange={saveDraftNow}
          initialAction={draft?.isAwaitingPhoto ? 'recover' : undefined}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What did you check?"
        multiline
        maxLength={maxTextLengths.note}
      />
      <Text variant="bodySmall" color="secondary">
        No response from the site team is needed. The report will say that you verified this on
        site.
      </Text>
    </Screen>
  );
}

export function VerificationScreen({ route }: ScreenProps<'Verification'>): ReactElement {
  const { auditId, findingId } = route.params;
  const draftQuery = useStoredDraft('verification', findingId);
  return (
    <QueryScreen query={useFindingDetails(auditId, findingId)}>
      {(details) => (
        <QueryScreen query={draftQuery}>
          {({ draft }) => (
            <VerificationForm details={details} findingId={findingId} draft={draft} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
