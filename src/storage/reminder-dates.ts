import { z } from 'zod';

import type { CalendarDate } from '../domain/calendar-date';
import type { ReminderDate } from '../domain/reminder-schedule';
import { createFilterSql } from './finding-filter-sql';
import { selectAll } from './sql';
import type { Storage } from './storage';

const reminderDateSchema = z.object({
  date: z.string(),
  findingCount: z.int(),
  dueDate: z.string(),
  description: z.string(),
  dueTodayCount: z.int(),
});

/** Null without a due date or an offset. `openFindingsByReminderDate` indexes this expression. */
const reminderDateSql = "date(findings.dueDate, -findings.reminderDaysBefore || ' days')";

const latestReviewIdSql = `(SELECT id FROM reviews WHERE reviews.findingId = findings.id
  ORDER BY reviews.revision DESC, reviews.id DESC LIMIT 1)`;

/** The SQL form of `getAnswerState(history) === 'unanswered'` for an open finding. */
const isUnansweredSql = `findings.revision >= coalesce(findings.listedRevision, 0) AND NOT EXISTS (
  SELECT 1 FROM responses
  WHERE responses.findingId = findings.id AND responses.note != ''
    AND responses.findingRevision >= findings.revision
    AND (findings.reviewState != 'flagged' OR ${latestReviewIdSql} IS NULL
      OR responses.answeredReviewId = ${latestReviewIdSql}))`;

/** Returns the first `maxCount` dates from `firstDate` on which a reminder falls. */
export function readReminderDates(
  storage: Storage,
  firstDate: CalendarDate,
  maxCount: number,
): Promise<ReminderDate[]> {
  const { sql, parameters } = createFilterSql({ state: 'open' });
  // With min() as the only such aggregate, SQLite takes description from the row of the minimum.
  return storage.runExclusive((database) =>
    selectAll(
      database,
      reminderDateSchema,
      `SELECT ${reminderDateSql} AS date, count(*) AS findingCount,
        min(findings.dueDate) AS dueDate, findings.description,
        sum(findings.reminderDaysBefore = 0) AS dueTodayCount
      ${sql} AND ${reminderDateSql} >= ? AND (audits.origin = 'owned' OR ${isUnansweredSql})
      GROUP BY 1 ORDER BY 1 LIMIT ?`,
      [...parameters, firstDate, maxCount],
    ),
  );
}
