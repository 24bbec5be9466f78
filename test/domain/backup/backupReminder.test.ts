import { isBackupReminderDue } from '../../../src/domain/backup/backupReminder';

const toTimestamp = (date) => date && new Date(`${date}T12:00`).toISOString();

function isDueOn18May({ first = '2026-01-01', last = '2026-05-17', backup, dismissal }) {
  return isBackupReminderDue(
    { firstCreatedAt: toTimestamp(first), lastCreatedAt: toTimestamp(last) },
    {
      lastBackupAt: toTimestamp(backup) ?? null,
      backupReminderDismissedAt: toTimestamp(dismissal) ?? null,
    },
    '2026-05-18',
  );
}

test.each([
  [false, 'the first record is 29 days old', { first: '2026-04-19' }],
  [true, 'the first record is 30 days old', { first: '2026-04-18' }],
  [false, 'the backup is 29 days old', { backup: '2026-04-19' }],
  [true, 'the backup is 30 days old', { backup: '2026-04-18' }],
  [false, 'no record follows an old backup', { last: '2026-02-01', backup: '2026-02-02' }],
  [false, 'it was dismissed 29 days ago', { dismissal: '2026-04-19' }],
  [true, 'it was dismissed 30 days ago', { dismissal: '2026-04-18' }],
])('isBackupReminderDue returns %s when %s', (expected, _, dates) => {
  expect(isDueOn18May(dates)).toBe(expected);
});

test('isBackupReminderDue returns false without transactions', () => {
  const preferences = { lastBackupAt: null, backupReminderDismissedAt: null };

  expect(isBackupReminderDue(null, preferences, '2026-05-18')).toBe(false);
});
