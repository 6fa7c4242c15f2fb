import { useState, type ReactElement } from 'react';

import type { AuditDetails } from '../../domain/audit-data';
import { formatByteSize } from '../../domain/byte-size';
import { isNewlySigned, type SendPurpose } from '../../domain/exchange/send-availability';
import { formatCount, formatFindingCount, joinDetails } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useBundlePlan } from '../../hooks/use-bundle-plan';
import { useProgressDialog } from '../../hooks/use-progress-dialog';
import { bundleExportsByPurpose } from '../../services/bundles/export-bundle';
import type { BundlePlan } from '../../services/bundles/plan-bundle';
import { shareBundle } from '../../services/bundles/share-bundle';
import { Banner } from '../../ui/banner';
import { ButtonRow } from '../../ui/button-row';
import { ChoiceGroup, ChoiceTile } from '../../ui/choice-tile';
import { Group } from '../../ui/group';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ExportSizeBanner } from '../export/export-size-banner';
import { MissingPhotosBanner } from '../missing-photos-banner';

interface SendSheetProps {
  details: AuditDetails;
  purpose: SendPurpose;
  onClose: () => void;
}

const sheetTitles: Record<SendPurpose, string> = {
  request: 'Send bundle',
  resend: 'Send again',
  closure: 'Send close-out notice',
  response: 'Submit your answers',
  progress: 'Send progress update',
};

function describeContents(plan: BundlePlan, details: AuditDetails): string {
  if (plan.purpose === 'closure') return 'Closes their copy of the audit';
  return joinDetails([
    plan.purpose === 'request'
      ? formatFindingCount(plan.findingCount, details.profile)
      : formatCount(plan.findingCount, 'answer'),
    plan.photoCount > 0 && formatCount(plan.photoCount, 'photo'),
    plan.roundNumber > 1 && `Round ${plan.roundNumber}`,
  ]);
}

export function SendSheet({ details, purpose, onClose }: SendSheetProps): ReactElement {
  const { audit, profile } = details;
  const { data: plan, error, refetch } = useBundlePlan(audit.id, purpose);
  const { runAction } = useAction();
  const runWithProgress = useProgressDialog();
  const [isFullSize, setIsFullSize] = useState(false);

  function sendFile(): Promise<boolean> {
    return runAction(async (context) => {
      const bundle = await runWithProgress('Preparing the file', (options) =>
        bundleExportsByPurpose[purpose](context, audit.id, { ...options, isFullSize }),
      );
      onClose();
      await shareBundle(context, bundle);
    }, 'Could not send the file');
  }

  return (
    <Sheet
      title={sheetTitles[purpose]}
      onClose={onClose}
      footer={
        <ButtonRow
          primary={{
            label: 'Share file',
            icon: 'share',
            isLoading: !plan && !error,
            onPress: () => void sendFile(),
          }}
        />
      }
    >
      <Group>
        <ListRow
          leading={<IconTile icon="send" />}
          title={`For ${audit.origin === 'owned' ? profile.contact.name : audit.auditorName}`}
          titleVariant="heading"
          subtitle={plan ? describeContents(plan, details) : audit.title}
        />
      </Group>
      {plan && plan.unreviewedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatFindingCount(plan.unreviewedCount, profile)} still unreviewed`}
          text={
            isNewlySigned(details)
              ? 'This round contains everything that is still open.'
              : 'This round contains only what you flagged.'
          }
        />
      )}
      {plan?.isReduced && (
        <ChoiceGroup label="Photo size">
          <ChoiceTile
            label="Smaller photos"
            description={`About ${formatByteSize(plan.defaultByteCount)}`}
            icon="mail"
            isSelected={!isFullSize}
            onPress={() => setIsFullSize(false)}
          />
          <ChoiceTile
            label="Full size"
            description={formatByteSize(plan.fullByteCount)}
            icon="images"
            isSelected={isFullSize}
            onPress={() => setIsFullSize(true)}
          />
        </ChoiceGroup>
      )}
      <ExportSizeBanner
        sizeBytes={isFullSize ? plan?.fullByteCount : plan?.defaultByteCount}
        fileCount={1}
        error={error}
        onRetry={() => void refetch()}
      />
      <MissingPhotosBanner
        findingNumbers={plan?.missingPhotoFindingNumbers ?? []}
        labels={profile}
      />
      <Text variant="bodySmall" color="secondary">
        Send the file by email or chat. They open it in this app, with no account.
      </Text>
    </Sheet>
  );
}
