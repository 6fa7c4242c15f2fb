import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, type View } from 'react-native';

import { ExportView } from '../../components/drawing/export-view';
import type { AuditDetails } from '../../domain/audit-data';
import type { FilePath } from '../../domain/file-path';
import { maxTextLengths } from '../../domain/limits';
import { signatureSchema, type Signature } from '../../domain/records/signature';
import {
  fitSignatureToImage,
  getDefaultSignerName,
  hasSignature,
  signatureImageSize,
} from '../../domain/signature-drawing';
import type { Stroke } from '../../domain/stroke-geometry';
import { toInlineLabel } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { usePlatform } from '../../hooks/use-service-context';
import { signAudit } from '../../services/audits/sign-audit';
import { BottomBar } from '../../ui/bottom-bar';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDialogs } from '../../ui/use-dialogs';
import { SignatureInk } from './signature-ink';
import { SignaturePad } from './signature-pad';
import { SignatureSummary } from './signature-summary';

const signerSchema = signatureSchema.pick({ signerName: true });

export function SignatureForm({ details }: { details: AuditDetails }): ReactElement {
  const navigation = useNavigation();
  const { haptics, viewCapture } = usePlatform();
  const { confirm } = useDialogs();
  const { runAction, isPending } = useAction();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const exportViewRef = useRef<View>(null);
  const isStoredRef = useRef(false);
  const form = useForm({
    resolver: zodResolver(signerSchema),
    defaultValues: { signerName: getDefaultSignerName(details) },
  });
  const isAuditor = details.audit.origin === 'owned';
  const isDrawn = hasSignature(strokes);

  async function confirmLeaving(): Promise<boolean> {
    if (!isDrawn || isStoredRef.current) return true;
    if (isPending) return false;
    return confirm({
      title: 'Discard your signature?',
      message: 'It has not been confirmed yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep signing',
      isDestructive: true,
    });
  }

  useLeaveGuard(confirmLeaving);

  function addStroke(stroke: Stroke): void {
    Keyboard.dismiss();
    setStrokes((previousStrokes) => [...previousStrokes, stroke]);
  }

  function writeImage(targetPath: FilePath): Promise<void> {
    const view = exportViewRef.current;
    if (!view) throw new Error(`exportViewRef is null while capturing targetPath ${targetPath}`);
    return viewCapture.captureView(view, { targetPath, format: 'png', size: signatureImageSize });
  }

  async function storeSignature({ signerName }: Pick<Signature, 'signerName'>): Promise<void> {
    if (isStoredRef.current) return;
    const isStored = await runAction(
      (context) => signAudit(context, { auditId: details.audit.id, signerName, writeImage }),
      'Could not save the signature',
    );
    if (!isStored) return;
    isStoredRef.current = true;
    haptics.playSuccess();
    navigation.goBack();
  }

  return (
    <>
      <Screen
        title={isAuditor ? 'Sign off' : 'Sign your responses'}
        onClose={navigation.goBack}
        bottomBar={
          <BottomBar
            // A hint is always shown, so that the pad does not move between two strokes.
            hint={isDrawn ? 'Confirm when you have finished' : 'Draw your signature to confirm'}
            secondary={{
              label: 'Clear',
              isDisabled: strokes.length === 0 || isPending,
              onPress: () => setStrokes([]),
            }}
            primary={{
              label: 'Confirm',
              icon: 'check',
              isDisabled: !isDrawn,
              isLoading: isPending,
              onPress: () => void form.handleSubmit(storeSignature)(),
            }}
          />
        }
      >
        <SignatureSummary details={details} />
        <FormTextField
          control={form.control}
          name="signerName"
          label="Signer name"
          maxLength={maxTextLengths.name}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
        />
        <Field label="Signature">
          <SignaturePad strokes={strokes} isDisabled={isPending} onStrokeEnd={addStroke} />
        </Field>
        <Text variant="bodySmall" color="secondary">
          {isAuditor
            ? `If you change any ${toInlineLabel(details.profile.findingLabelPlural)} later, you will be asked to sign again.`
            : 'Your name and signature go to the auditor with your responses.'}
        </Text>
      </Screen>
      {/* Always mounted, so that it is laid out and drawn before Confirm can be pressed. */}
      <ExportView ref={exportViewRef} size={signatureImageSize}>
        <SignatureInk strokes={fitSignatureToImage(strokes)} contentSize={signatureImageSize} />
      </ExportView>
    </>
  );
}
