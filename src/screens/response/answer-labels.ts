import type { AnswerCounts } from '../../domain/answer-state';
import { formatFindingCount, type FindingLabels } from '../../domain/text';

export function formatAnswerProgress({ answeredCount, requiredCount }: AnswerCounts): string {
  return requiredCount === 0
    ? 'Nothing to answer'
    : `${answeredCount} of ${requiredCount} answered`;
}

export function formatUnansweredHint(unansweredCount: number, labels: FindingLabels): string {
  const verb = unansweredCount === 1 ? 'needs' : 'need';
  return `${formatFindingCount(unansweredCount, labels)} still ${verb} a response`;
}
