import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormPhotoField } from '../../components/photos/form-photo-field';
import { isOutdatedAnswer } from '../../domain/answer-state';
import { outcomeLabels, type FindingHistory } from '../../domain/finding-history';
import { maxTextLengths } from '../../domain/limits';
import { responseOutcomes } from '../../domain/records/response';
import type { AnswerForm } from '../../hooks/use-answer-form';
import { Banner } from '../../ui/banner';
import { FormTextField } from '../../ui/form-text-field';
import { SegmentedControl } from '../../ui/segmented-control';

const outcomeOptions = responseOutcomes.map((value) => ({ value, label: outcomeLabels[value] }));

interface AnswerEditorProps {
  history: FindingHistory;
  answerForm: AnswerForm;
  isAwaitingPhoto: boolean;
}

export function AnswerEditor({
  history,
  answerForm,
  isAwaitingPhoto,
}: AnswerEditorProps): ReactElement {
  const { form, hasSaveFailed, saveAnswer, setAwaitingPhoto } = answerForm;
  return (
    <>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          title="This answer is not saved"
          action={{ label: 'Save again', onPress: () => void saveAnswer() }}
        />
      )}
      {isOutdatedAnswer(history) && (
        <Banner
          tone="warning"
          title="Check your answer"
          text="The auditor changed this item after you wrote it."
          action={{ label: 'Keep my answer', onPress: () => void saveAnswer() }}
        />
      )}
      <Controller
        control={form.control}
        name="outcome"
        render={({ field }) => (
          <SegmentedControl
            label="Outcome"
            options={outcomeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Response note"
        isLabelHidden
        placeholder="What was done about it?"
        multiline
        maxLength={maxTextLengths.note}
      />
      <FormPhotoField
        control={form.control}
        name="photos"
        onAwaitingPhotoChange={setAwaitingPhoto}
        initialAction={isAwaitingPhoto ? 'recover' : undefined}
      />
    </>
  );
}
